import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { colors } from '../../constants/tokens';
import { formatDistance } from '../../utils/formatters';
import { CallButton } from '../trip/CallButton';
import { PersonRow } from '../trip/PersonRow';
import { FadeIn } from '../ui/FadeIn';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

function NoDriversHint() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={Radar} tone="translucent" />
      <Text size={14} color={colors.white} className="flex-1">
        {t('customer:waiting.noDriversHint')}
      </Text>
    </View>
  );
}

/** @param {{ drivers: import('../../api/schema').NotifiedDriver[] }} props */
export function NotifiedDrivers({ drivers }) {
  const { t } = useTranslation();
  return (
    <View className="shrink overflow-hidden rounded-card border border-white/20 bg-white/10">
      <ScrollView contentContainerClassName="gap-2.5 px-4 py-3" persistentScrollbar>
        {drivers.length === 0 && <NoDriversHint />}
        {drivers.map((driver) => (
          <FadeIn key={driver.id} testID="notified-driver">
            <PersonRow
              name={driver.name}
              isVerified={driver.verified}
              subtitle={t('customer:waiting.driverDistance', {
                distance: formatDistance(driver.distanceMeters),
              })}
              trailing={<CallButton person={driver} variant="successOnColor" />}
              isInverse
            />
          </FadeIn>
        ))}
      </ScrollView>
    </View>
  );
}
