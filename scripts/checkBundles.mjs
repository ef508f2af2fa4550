// Exports the Android and iOS production bundles, prints their sizes and checks their contents.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createExpoEnvironment } from './expoEnvironment.mjs';

const OUTPUT_DIRECTORY = 'dist/bundle-check';
const MAX_BYTES_BY_PLATFORM = { android: 6_500_000, ios: Infinity };
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\/|^\/src\/.*\.test\.js$/;

function exportBundles() {
  execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // Metro caches inlined variables, so a shared cache could put this address in a release.
      ...createExpoEnvironment('bundle-check'),
      EXPO_PUBLIC_API_URL: 'https://api.invalid',
      GOOGLE_MAPS_API_KEY: 'bundle-check',
    },
  });
}

const readOutputJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file)));
const getOutputBytes = (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;
const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

function readBundle(platform) {
  const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
  const bytecodeBytes = getOutputBytes(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getOutputBytes(asset.path), 0);
  return {
    platform,
    bytecodeBytes,
    assetBytes,
    totalBytes: bytecodeBytes + assetBytes,
    sourceMap: readOutputJson(`${bundle}.map`),
  };
}

function hasNativeWindStyles({ platform, sourceMap: { sources, sourcesContent } }) {
  const index = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
  return /"\$compiled".*rules:\{.*"flex-1"/.test(sourcesContent[index]);
}

function listFailures(bundle) {
  const { sources } = bundle.sourceMap;
  const maxBytes = MAX_BYTES_BY_PLATFORM[bundle.platform];
  const failures = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/src/App.js')) {
    failures.push('has source map paths that are not relative to the project root');
  }
  if (!hasNativeWindStyles(bundle)) {
    failures.push('has no NativeWind styles; start no other Metro command during the export');
  }
  if (bundle.totalBytes > maxBytes) failures.push(`exceeds ${formatMegabytes(maxBytes)}`);
  return failures;
}

console.log('Exporting the Android and iOS bundles...');
exportBundles();
for (const bundle of Object.keys(MAX_BYTES_BY_PLATFORM).map(readBundle)) {
  const { platform, totalBytes, bytecodeBytes, assetBytes } = bundle;
  console.log(
    `${platform}: ${formatMegabytes(totalBytes)}`,
    `(bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)})`,
  );
  for (const failure of listFailures(bundle)) {
    console.error(`The ${platform} bundle ${failure}.`);
    process.exitCode = 1;
  }
}
