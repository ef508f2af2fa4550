import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Heading, Text } from '../ui/Text';

export function RejectionNotice({ reason }) {
  const { t } = useTranslation();
  return (
    <View role="alert" className="gap-1 rounded-card bg-danger-tint p-4">
      <View className="flex-row items-center gap-2">
        <CircleAlert size={22} color={colors.danger.dark} />
        <Heading size={16} color={colors.danger.dark} className="flex-1">
          {t('verification:rejected.title')}
        </Heading>
      </View>
      <Text size={14} weight="semibold">
        {reason}
      </Text>
      <Text size={13} color={colors.foreground.muted}>
        {t('verification:rejected.message')}
      </Text>
    </View>
  );
}
