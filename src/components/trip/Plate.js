import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function Plate({ plate }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('trip:plateLabel', { plate })}
      className="min-w-22 max-w-32 overflow-hidden rounded-sm border border-foreground bg-white"
    >
      <Text size={12} weight="bold" align="center" className="bg-primary-outline">
        {t('trip:plateCountry')}
      </Text>
      <Text size={14} weight="bold" align="center" className="px-2">
        {plate}
      </Text>
    </View>
  );
}
