import { colors } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A link-like action with a full-size touch target. */
export function TextButton({
  label,
  color = colors.primary.DEFAULT,
  className = '',
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      className={`min-h-12 min-w-12 items-center justify-center px-2 ${className}`}
      {...touchableProps}
    >
      <Text size={14} weight="semibold" align="center" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
