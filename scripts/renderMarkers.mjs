// Renders assets/source/markers/*.svg to the PNGs that the map draws, at each screen density.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../assets/source/markers');
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../assets/markers');
const SCALES = [1, 2, 3];
const BASE_DPI = 72;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const fileName of await readdir(SOURCE_DIRECTORY)) {
  for (const scale of SCALES) {
    const suffix = scale === 1 ? '' : `@${scale}x`;
    await sharp(path.join(SOURCE_DIRECTORY, fileName), { density: BASE_DPI * scale })
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}${suffix}.png`));
  }
}
