import path from 'node:path';
import { importMap } from '../map/import/importMap.js';
import { parseImportArguments } from '../map/import/parseImportArguments.js';
import { DEFAULT_MAP_DIRECTORY } from '../map/mapDirectories.js';

const PROGRESS_STEP_PERCENT = 10;

function createProgressPrinter() {
  let printedPercent = 0;
  return (fractionRead) => {
    const percent =
      Math.floor((fractionRead * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent <= printedPercent) return;
    printedPercent = percent;
    console.log(`  ${percent}%`);
  };
}

function printSummary(summary, outputDirectory) {
  console.log(`Wrote the map to ${outputDirectory}`);
  console.log(`  Roads:           ${summary.roadCount}`);
  console.log(`  Places:          ${summary.placeCount}`);
  console.log(`  Parks and water: ${summary.areaCount}`);
  console.log(`  Credit:          ${summary.credit}`);
  if (summary.isPlacesCreditMissing) {
    console.warn(
      'The --places file has no credit member. If its licence requires one, import again with --credit.',
    );
  }
  console.log('Restart the server to load it.');
}

try {
  // npm runs scripts in server/ and passes the directory where the command was typed as INIT_CWD.
  const options = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? '.');
  // The server resolves MAP_DIRECTORY against its working directory, so the import does too.
  const outputDirectory = path.resolve(process.env.MAP_DIRECTORY || DEFAULT_MAP_DIRECTORY);

  console.log(`Reading ${options.extractPath}`);
  const summary = await importMap({
    ...options,
    outputDirectory,
    onProgress: createProgressPrinter(),
  });
  printSummary(summary, outputDirectory);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
