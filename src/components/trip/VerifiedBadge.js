import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';

export function VerifiedBadge({ isInverse = false }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common:verified')}>
      <BadgeCheck
        size={20}
        color={isInverse ? colors.primary.DEFAULT : colors.white}
        fill={isInverse ? colors.white : colors.primary.DEFAULT}
      />
    </View>
  );
}
