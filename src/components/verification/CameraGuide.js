import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ID_CARD_ASPECT_RATIO } from '../../constants/documents';
import { colors, radii } from '../../constants/tokens';

const FACE_WIDTH_RATIO = 0.66;
const FACE_HEIGHT_RATIO = 0.66;
const CARD_WIDTH_RATIO = 0.88;

function createFaceOutline(width, height) {
  const radiusX = (width * FACE_WIDTH_RATIO) / 2;
  const radiusY = (height * FACE_HEIGHT_RATIO) / 2;
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${width / 2 - radiusX} ${height / 2} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0Z`;
}

function createCardOutline(width, height) {
  const radius = radii.md;
  const cardWidth = width * CARD_WIDTH_RATIO;
  const cardHeight = cardWidth / ID_CARD_ASPECT_RATIO;
  const edgeWidth = cardWidth - 2 * radius;
  const edgeHeight = cardHeight - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${(width - edgeWidth) / 2} ${(height - cardHeight) / 2}`,
    `h${edgeWidth} ${arc} ${radius} ${radius}`,
    `v${edgeHeight} ${arc} ${-radius} ${radius}`,
    `h${-edgeWidth} ${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight} ${arc} ${radius} ${-radius}Z`,
  ].join(' ');
}

/** Dims the viewfinder around the outline of a face or a card. */
export function CameraGuide({ documentKind, width, height }) {
  const createOutline = documentKind === 'selfie' ? createFaceOutline : createCardOutline;
  const outline = createOutline(width, height);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z ${outline}`}
          fillRule="evenodd"
          fill={colors.inverse.DEFAULT}
          fillOpacity={0.55}
        />
        <Path d={outline} fill="none" stroke={colors.white} strokeWidth={3} />
      </Svg>
    </View>
  );
}
