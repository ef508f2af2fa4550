import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseImportArguments } from '../../../src/map/import/parseImportArguments.js';
import { hasMap } from '../../../src/map/mapDirectories.js';
import { createWorkspace } from './createWorkspace.js';
import { writeExtract } from './osmFixtures.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Runs the command from a directory that holds a valid city.osm.pbf. */
async function runImportCommand(...args) {
  const { directory, extractPath, outputDirectory } = await createWorkspace();
  await writeExtract(extractPath);
  const result = spawnSync(
    'npm',
    ['run', '--silent', '--prefix', SERVER_DIRECTORY, 'map:import', '--', ...args],
    {
      cwd: directory,
      env: { ...process.env, MAP_DIRECTORY: outputDirectory, npm_config_update_notifier: 'false' },
      encoding: 'utf8',
    },
  );
  return { ...result, outputDirectory };
}

describe('npm run map:import', () => {
  it('resolves the extract against the directory where the command was typed', async () => {
    const { outputDirectory } = await runImportCommand('city.osm.pbf');

    expect(hasMap(outputDirectory)).toBe(true);
  });

  it('prints progress and a summary', async () => {
    const { stdout } = await runImportCommand('city.osm.pbf');

    expect(stdout).toMatch(/100%.*Roads: +1\n/s);
  });

  it('exits with status 1 and a one-line message on failure', async () => {
    expect(await runImportCommand('city.osm.pbf', '--bounds', '1,1,2,2')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(
        /^.*city\.osm\.pbf contains no routable roads inside --bounds.*\n$/,
      ),
    });
  });
});

describe('parseImportArguments', () => {
  it('converts every option', () => {
    const args = [
      'a.osm.pbf',
      '--places',
      'b.geojson',
      '--credit',
      'Wikidata',
      '--bounds',
      '29.8, 31, 30.2, 31.4',
    ];

    expect(parseImportArguments(args, '/maps')).toEqual({
      extractPath: path.resolve('/maps/a.osm.pbf'),
      placesPath: path.resolve('/maps/b.geojson'),
      placesCredit: 'Wikidata',
      bounds: { west: 29.8, south: 31, east: 30.2, north: 31.4 },
    });
  });

  it.each([[[]], [['a.osm.pbf', 'b.geojson']]])('shows the usage for the arguments %j', (args) => {
    expect(() => parseImportArguments(args, '/')).toThrow('Usage:');
  });

  it.each([
    '29,31,30',
    '29,31,30,32,5',
    ',31,30,32',
    'w,s,e,n',
    '30,31,29,32',
    '29,32,30,31',
    '29,31,30,95',
  ])('rejects the bounds %s', (bounds) => {
    expect(() => parseImportArguments(['a.osm.pbf', '--bounds', bounds], '/')).toThrow(
      `received "${bounds}"`,
    );
  });
});
