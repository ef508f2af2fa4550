import { Text as NativeText } from 'react-native';
import { colors, MAX_FONT_SCALE } from '../../constants/tokens';

// Tailwind generates only the class names that it finds written out in full.
const SIZE_CLASSES = {
  12: 'text-12',
  13: 'text-13',
  14: 'text-14',
  16: 'text-16',
  18: 'text-18',
  20: 'text-20',
  22: 'text-22',
  26: 'text-26',
  36: 'text-36',
  56: 'text-56',
};
const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };
// React Native mirrors text alignment, so `left` is the start of the line.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

/** Set the type through the props; `className` is for layout. A nested Text repeats its `size`. */
export function Text({
  size = 16,
  weight = 'regular',
  align = 'start',
  color = colors.foreground.DEFAULT,
  className = '',
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${ALIGNMENT_CLASSES[align]} ${className}`}
      style={{ color, writingDirection: 'rtl' }}
      {...textProps}
    />
  );
}

export function Heading(textProps) {
  return <Text role="heading" size={22} weight="bold" {...textProps} />;
}

export function SecondaryText(textProps) {
  return <Text size={13} color={colors.foreground.secondary} {...textProps} />;
}
