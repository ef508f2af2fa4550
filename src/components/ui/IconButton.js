import { colors, shadows } from '../../constants/tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { className: 'border border-border bg-white', color: colors.foreground.DEFAULT },
  floating: { className: 'bg-white', color: colors.foreground.DEFAULT, shadow: shadows.floating },
  plain: { className: '', color: colors.foreground.secondary },
  success: { className: 'bg-success', color: colors.white },
  successOnColor: { className: 'bg-white', color: colors.success.DEFAULT },
  translucent: { className: 'bg-white/15', color: colors.white },
};

export function IconButton({
  icon: Icon,
  label,
  variant = 'outline',
  className = '',
  ...touchableProps
}) {
  const { className: variantClassName, color, shadow } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${variantClassName} ${className}`}
      style={shadow}
      {...touchableProps}
    >
      <Icon size={22} color={color} />
    </Touchable>
  );
}
