import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../constants/tokens';

const TILE_SIZE = 220;
const TILE_COLUMN_COUNT = 4;
const TILE_COUNT = 20;
const SIDE_STREETS =
  'M0 0H220V220H0ZM0 74L128 68L220 82M0 150L96 146L220 158M128 0V68L122 148M96 146L100 220' +
  'M30 0V72M62 0L64 147M96 0V70M0 36H128M128 24H220M128 46L186 50M186 0V77M0 112L64 110' +
  'M28 111V220M64 96H126M64 122H124M156 72L150 220M190 78L184 155M155 116L220 122' +
  'M28 184H98M62 184V220M98 172L151 176M151 190H220M188 190V220';
const MAIN_ROADS =
  'M-10 226C90 206 190 166 291 126M321 113L400 76M300 105C284 66 270 30 266 -10' +
  'M311 135C350 260 318 400 348 520S380 720 340 854M60 -10C84 130 40 290 62 440S84 640 88 716' +
  'M-10 760L75 735M104 727C200 706 300 730 400 690M92 745C100 790 126 820 136 854';

// Each tile is turned by another right angle, which hides the repetition.
const TILE_TRANSFORMS = Array.from({ length: TILE_COUNT }, (_value, index) => {
  const column = index % TILE_COLUMN_COUNT;
  const row = Math.floor(index / TILE_COLUMN_COUNT);
  const center = TILE_SIZE / 2;
  return `translate(${column * TILE_SIZE} ${row * TILE_SIZE}) rotate(${(column + row * 3) * 90} ${center} ${center})`;
});

/** A faint map of an imaginary city that fills its parent. */
export const StreetPattern = memo(function StreetPattern() {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 opacity-[0.07]">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="xMidYMid slice"
        fill="none"
        stroke={colors.white}
      >
        <G transform="rotate(-21 195 422) translate(-245 -128)" strokeWidth={1.3}>
          {TILE_TRANSFORMS.map((transform) => (
            <Path key={transform} d={SIDE_STREETS} transform={transform} />
          ))}
        </G>
        <G strokeWidth={6}>
          <Path d={MAIN_ROADS} />
          <Circle cx={306} cy={120} r={16} />
          <Circle cx={89} cy={731} r={15} />
        </G>
      </Svg>
    </View>
  );
});
