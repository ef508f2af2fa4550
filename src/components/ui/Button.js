import { ActivityIndicator } from 'react-native';
import { colors, shadows } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: colors.white, shadow: shadows.button },
  outline: { className: 'border border-primary-outline bg-white', color: colors.primary.DEFAULT },
  success: { className: 'bg-success', color: colors.white },
  danger: { className: 'bg-danger', color: colors.white },
  dangerOutline: { className: 'border border-danger-tint bg-white', color: colors.danger.DEFAULT },
  inverseSuccess: { className: 'bg-success-bright', color: colors.inverse.DEFAULT },
  inverseDanger: { className: 'bg-inverse-card', color: colors.danger.light },
  disabled: { className: 'bg-border', color: colors.foreground.muted },
};

const SIZES = {
  small: { className: 'min-h-12 px-4', textSize: 14, iconSize: 18 },
  medium: { className: 'min-h-14 px-5', textSize: 18, iconSize: 20 },
  large: { className: 'min-h-17 px-5', textSize: 22, iconSize: 24 },
};

/** A pill button. While `isLoading` it shows progress and ignores presses. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  isDisabled = false,
  className = '',
  ...touchableProps
}) {
  const {
    className: variantClassName,
    color,
    shadow,
  } = VARIANTS[isDisabled ? 'disabled' : variant];
  const { className: sizeClassName, textSize, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`flex-row items-center justify-center gap-2 rounded-full ${variantClassName} ${sizeClassName} ${className}`}
      style={shadow}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <>
          {Icon && <Icon size={iconSize} color={color} />}
          <Text size={textSize} weight="bold" align="center" color={color} className="shrink">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
