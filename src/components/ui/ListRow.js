import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { IconCircle } from './IconCircle';
import { SecondaryText, Text } from './Text';
import { Touchable } from './Touchable';

/** A row that starts with `icon` in a circle, or with any `leading` element. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      className="min-h-15 flex-row items-center gap-3 py-2"
      {...containerProps}
    >
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text
          weight="semibold"
          color={tone === 'danger' ? colors.danger.dark : undefined}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText>}
      </View>
      {trailing}
      {hasChevron && <ChevronLeft size={20} color={colors.foreground.faint} />}
    </Container>
  );
}
