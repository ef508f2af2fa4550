import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Avatar } from '../ui/Avatar';
import { SecondaryText, Text } from '../ui/Text';
import { VerifiedBadge } from './VerifiedBadge';

/** A customer or driver. `name` is null once that user is erased. */
export function PersonRow({
  name,
  isVerified = false,
  subtitle,
  trailing,
  avatarSize,
  numberOfLines = 2,
  isInverse = false,
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} size={avatarSize} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text
            weight="semibold"
            color={isInverse ? colors.white : undefined}
            numberOfLines={numberOfLines}
            className="shrink"
          >
            {name ?? t('trip:erasedUser')}
          </Text>
          {isVerified && <VerifiedBadge isInverse={isInverse} />}
        </View>
        {Boolean(subtitle) && (
          <SecondaryText color={isInverse ? colors.white : colors.foreground.secondary}>
            {subtitle}
          </SecondaryText>
        )}
      </View>
      {trailing}
    </View>
  );
}
