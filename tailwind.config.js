const { colors, fontFamilies, fontSizes, radii } = require('./src/constants/tokens');

const REM_PX = 16;
const SPACING_UNIT_PX = 4;
const SPACING_STEPS = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 97 }, (_value, step) => step)];

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value, key)]),
  );
}

module.exports = {
  content: ['./src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Cairo has one family per weight, so `font-bold` selects a family and sets no font weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    borderRadius: mapValues(radii, (radius) => `${radius}px`),
    fontFamily: fontFamilies,
    // Type is in rem and spacing in px, so that the font scale enlarges text alone.
    fontSize: mapValues(fontSizes, ({ lineHeight }, size) => [
      `${size / REM_PX}rem`,
      `${lineHeight / REM_PX}rem`,
    ]),
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * SPACING_UNIT_PX}px`])),
    },
  },
};
