// Renders the map markers, the icons and the splash image from the SVG files in assets/source.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../assets');
const MARKER_SCALES = [1, 2, 3];
const BASE_DPI = 72;
const TRICYCLE_DPI = 600;
const ICON_SIZE = 1024;
// 24 dp at the xxxhdpi density.
const NOTIFICATION_ICON_SIZE = 96;
// A launcher may crop an adaptive icon to its central 61%, and the drawing's diagonal must fit.
const ADAPTIVE_ICON_WIDTH_RATIO = 0.52;
const PRIMARY_COLOR = '#2F70C7';
const WHITE_DISC = '<circle cx="50%" cy="50%" r="50%" fill="#FFF"/>';
const BLUE_SQUARE = `<rect width="100%" height="100%" fill="${PRIMARY_COLOR}"/>`;

// On a blue background the blue body turns white, and its white stripe blue.
const COLORS_ON_BLUE = {
  [PRIMARY_COLOR]: '#FFF',
  '#FFF': PRIMARY_COLOR,
  '#235495': '#C7DAF4',
  '#94A3B8': '#C7DAF4',
  '#E2E8F0': PRIMARY_COLOR,
};
// Lighter parts (hubs, stripe, shadow) become transparent, so the lamp and tape are darkened first.
const SILHOUETTE_MAX_LUMINANCE = 215;
const SILHOUETTE_COLORS = { '#FDE68A': '#000', '#FEF3C7': '#000' };

const tricycleSvg = await readFile(path.join(ASSET_DIRECTORY, 'source/tricycle.svg'), 'utf8');

function rasterizeTricycle(colorReplacements = {}) {
  const svg = tricycleSvg.replace(/#[0-9A-F]+/g, (color) => colorReplacements[color] ?? color);
  return sharp(Buffer.from(svg), { density: TRICYCLE_DPI }).trim().png().toBuffer();
}

async function createSilhouette(image) {
  const mask = await sharp(image)
    .flatten({ background: 'white' })
    .threshold(SILHOUETTE_MAX_LUMINANCE)
    .toBuffer();
  return sharp(mask).unflatten().negate({ alpha: false }).toBuffer();
}

/** Centres `artwork` on a square canvas. `backgroundShape` is an SVG element. */
async function composeIcon(artwork, { widthRatio, size = ICON_SIZE, backgroundShape = '' }) {
  const canvas = `<svg width="${size}" height="${size}">${backgroundShape}</svg>`;
  const input = await sharp(artwork)
    .resize(Math.round(size * widthRatio))
    .toBuffer();
  return sharp(Buffer.from(canvas)).composite([{ input }]);
}

function writePng(image, assetPath) {
  return image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, assetPath));
}

async function renderIcons() {
  const tricycle = await rasterizeTricycle();
  const whiteTricycle = await rasterizeTricycle(COLORS_ON_BLUE);
  const silhouette = await createSilhouette(await rasterizeTricycle(SILHOUETTE_COLORS));
  const icons = [
    ['icon', whiteTricycle, { widthRatio: 0.8, backgroundShape: BLUE_SQUARE }],
    ['adaptive_icon', whiteTricycle, { widthRatio: ADAPTIVE_ICON_WIDTH_RATIO }],
    ['monochrome_icon', silhouette, { widthRatio: ADAPTIVE_ICON_WIDTH_RATIO }],
    ['notification_icon', silhouette, { widthRatio: 0.96, size: NOTIFICATION_ICON_SIZE }],
    ['splash', tricycle, { widthRatio: 0.7, backgroundShape: WHITE_DISC }],
  ];
  for (const [name, artwork, options] of icons) {
    await writePng(await composeIcon(artwork, options), `native/${name}.png`);
  }
}

async function renderMarkers() {
  const sourceDirectory = path.join(ASSET_DIRECTORY, 'source/markers');
  for (const fileName of await readdir(sourceDirectory)) {
    for (const scale of MARKER_SCALES) {
      const marker = sharp(path.join(sourceDirectory, fileName), { density: BASE_DPI * scale });
      const suffix = scale === 1 ? '' : `@${scale}x`;
      await writePng(marker, `markers/${path.parse(fileName).name}${suffix}.png`);
    }
  }
}

await renderIcons();
await renderMarkers();
