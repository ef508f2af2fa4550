import { colors, fontFamilies } from '../../src/constants/tokens';

const PIXELS_PER_UNIT = 4;
const HAIR_COLOR = '#2B211C';

/** The fill colour and SVG path of each shape of a 300 × 400 portrait, back to front. */
const PORTRAIT_SHAPES = [
  ['#CFDCE8', 'M0 0H300V400H0Z'],
  ['#2C5F8A', 'M10 400C14 340 70 326 116 312H184C230 326 286 340 290 400Z'],
  ['#B67C52', 'M118 260H182V316L150 352L118 316Z'],
  ['#E9F0F7', 'M118 304L150 352L122 368L100 318ZM182 304L150 352L178 368L200 318Z'],
  [
    '#BF875C',
    'M68 202a12 20 0 1 0 24 0a12 20 0 1 0-24 0M208 202a12 20 0 1 0 24 0a12 20 0 1 0-24 0',
  ],
  ['#D29B6E', 'M82 170C82 84 218 84 218 170V212C218 262 184 296 150 296S82 262 82 212Z'],
  [
    HAIR_COLOR,
    'M80 190C62 110 104 84 152 84S238 110 220 190L208 150C186 146 176 138 168 128C148 144 112 140 94 148Z',
  ],
  [
    HAIR_COLOR,
    'M102 176Q120 162 138 173V179Q120 171 102 181ZM198 176Q180 162 162 173V179Q180 171 198 181Z',
  ],
  [
    colors.white,
    'M106 196Q121 182 136 196Q121 206 106 196M164 196Q179 182 194 196Q179 206 164 196',
  ],
  [HAIR_COLOR, 'M115 195a6 6 0 1 0 12 0a6 6 0 1 0-12 0M173 195a6 6 0 1 0 12 0a6 6 0 1 0-12 0'],
  ['#B67C52', 'M148 198L136 230Q150 238 164 230Q150 228 148 198Z'],
  [colors.white, 'M128 254H172Q150 274 128 254Z'],
  [HAIR_COLOR, 'M120 254Q132 236 150 242Q168 236 180 254Q150 250 120 254Z'],
];

const ID_CARD_LINES = [
  { text: 'بطاقة وهمية للتجربة فقط', x: 200, y: 76, size: 17, color: colors.white },
  { text: 'فلان الفلاني', x: 256, y: 124, size: 20, color: colors.foreground.DEFAULT },
  { text: 'شارع المثال، مدينة التجربة', x: 256, y: 152, size: 14, color: colors.foreground.muted },
  { text: '00000000000000', x: 256, y: 190, size: 20, color: colors.foreground.DEFAULT },
  { text: 'نموذج، وليست وثيقة رسمية', x: 256, y: 228, size: 14, color: colors.danger.dark },
];

function createContext(width, height) {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_UNIT;
  canvas.height = height * PIXELS_PER_UNIT;
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  return context;
}

function fillShapes(context, shapes) {
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

function drawSelfie() {
  const context = createContext(300, 400);
  fillShapes(context, PORTRAIT_SHAPES);
  return context.canvas;
}

function drawIdCard() {
  const context = createContext(400, 300);
  fillShapes(context, [
    ['#9A8268', 'M0 0H400V300H0Z'],
    ['#F7F2E6', 'M46 46H354q12 0 12 12V242q0 12-12 12H46q-12 0-12-12V58q0-12 12-12Z'],
    ['#4F7F78', 'M46 46H354q12 0 12 12V92H34V58q0-12 12-12Z'],
  ]);
  context.textAlign = 'center';
  for (const { text, x, y, size, color } of ID_CARD_LINES) {
    context.font = `${size}px ${fontFamilies.bold}`;
    context.fillStyle = color;
    context.fillText(text, x, y);
  }
  context.translate(50, 108);
  context.scale(0.32, 0.32);
  fillShapes(context, PORTRAIT_SHAPES);
  return context.canvas;
}

/** Returns a canvas with a made-up face for the `front` camera, or a made-up ID card for `back`. */
export function drawCameraScene(facing) {
  return facing === 'front' ? drawSelfie() : drawIdCard();
}
