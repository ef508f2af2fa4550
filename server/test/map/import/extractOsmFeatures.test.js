import { describe, expect, it } from 'vitest';
import { createFeature } from '../../../src/map/import/createFeature.js';
import { extractOsmFeatures } from '../../../src/map/import/extractOsmFeatures.js';
import { createWorkspace } from './createWorkspace.js';
import { listSquarePositions, SQUARE_NODES, writeExtract } from './osmFixtures.js';

const SQUARE_RING = [1, 2, 3, 4, 1];
const SQUARE_BOUNDS = { west: 29.9, south: 30.9, east: 30.1, north: 31.1 };
const DISTANT_NODE = { id: 5, lng: 32, lat: 25, tags: { place: 'village', name: 'القرنة' } };

async function extractFromWays(ways, bounds) {
  const { extractPath } = await createWorkspace();
  await writeExtract(extractPath, { nodes: [...SQUARE_NODES, DISTANT_NODE], ways });
  return extractOsmFeatures(extractPath, { bounds });
}

const extractWithinSquare = (...ways) => extractFromWays(ways, SQUARE_BOUNDS);

describe('roads', () => {
  it('have their class, direction and names', async () => {
    const tags = { highway: 'primary', name: 'Corniche', 'name:ar': 'الكورنيش' };

    const { roads } = await extractWithinSquare({ nodeIds: [1, 2], tags });

    const properties = {
      highway: 'primary',
      oneway: false,
      name: 'الكورنيش',
      aliases: ['Corniche'],
    };
    expect(roads).toEqual([createFeature('LineString', listSquarePositions(1, 2), properties)]);
  });

  it('are reversed for oneway=-1', async () => {
    const { roads } = await extractWithinSquare({
      nodeIds: [1, 2, 3],
      tags: { highway: 'primary', oneway: '-1' },
    });

    expect(roads).toMatchObject([
      createFeature('LineString', listSquarePositions(3, 2, 1), { oneway: true }),
    ]);
  });

  it('exclude a way that is not routable', async () => {
    const { roads } = await extractWithinSquare({ nodeIds: [1, 2], tags: { highway: 'motorway' } });

    expect(roads).toEqual([]);
  });

  it('are split where a way leaves the bounds and returns', async () => {
    const { roads } = await extractWithinSquare({
      nodeIds: [1, 2, DISTANT_NODE.id, 3, 4],
      tags: { highway: 'trunk' },
    });

    expect(roads.map((road) => road.geometry.coordinates)).toEqual([
      listSquarePositions(1, 2),
      listSquarePositions(3, 4),
    ]);
  });
});

describe('places', () => {
  it('include a named node', async () => {
    const { places } = await extractFromWays([]);

    expect(places).toEqual([
      createFeature('Point', [32, 25], { name: 'القرنة', category: 'area' }),
    ]);
  });

  it('exclude a node outside the bounds', async () => {
    expect((await extractWithinSquare()).places).toEqual([]);
  });

  it('include a named way at its center', async () => {
    const { places } = await extractWithinSquare({
      nodeIds: SQUARE_RING,
      tags: { place: 'neighbourhood', name: 'سموحة' },
    });

    expect(places).toEqual([
      createFeature('Point', [30.005, 31.005], { name: 'سموحة', category: 'area' }),
    ]);
  });

  it('include a pedestrian street of two ways once', async () => {
    const tags = { highway: 'pedestrian', name: 'زنقة الستات' };

    const { places } = await extractWithinSquare(
      { nodeIds: [1, 2], tags },
      { nodeIds: [2, 3], tags },
    );

    expect(places).toHaveLength(1);
  });

  it('exclude the pedestrian part of a road', async () => {
    const name = 'شارع النبي دانيال';

    const { places } = await extractWithinSquare(
      { nodeIds: [1, 2], tags: { highway: 'pedestrian', name } },
      { nodeIds: [2, 3], tags: { highway: 'tertiary', name } },
    );

    expect(places).toEqual([]);
  });
});

describe('areas', () => {
  it.each([
    [{ leisure: 'park' }, 'park'],
    [{ natural: 'water' }, 'water'],
  ])('include a closed way tagged %j as %s', async (tags, kind) => {
    const { areas } = await extractWithinSquare({ nodeIds: SQUARE_RING, tags });

    expect(areas).toEqual([
      createFeature('Polygon', [listSquarePositions(...SQUARE_RING)], { kind }),
    ]);
  });

  it.each([
    ['is open', [1, 2, 3, 4]],
    ['crosses the bounds', [1, 2, DISTANT_NODE.id, 1]],
  ])('exclude a way that %s', async (_, nodeIds) => {
    expect((await extractWithinSquare({ nodeIds, tags: { natural: 'water' } })).areas).toEqual([]);
  });
});
