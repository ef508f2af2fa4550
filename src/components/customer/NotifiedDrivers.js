import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatDistance } from '../../utils/formatters';
import { CallButton } from '../trip/CallButton';
import { PersonRow } from '../trip/PersonRow';
import { FadeIn } from '../ui/FadeIn';
import { Text } from '../ui/Text';
import { Tricycle } from '../ui/Tricycle';

function NoDriversHint() {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <View className="grow items-center justify-center gap-2">
      <View className="aspect-square justify-center rounded-full bg-primary-tint p-2">
        <Tricycle width={isCompact ? 52 : 96} />
      </View>
      <Text size={14} align="center" color={colors.white}>
        {t('customer:waiting.noDriversHint')}
      </Text>
    </View>
  );
}

/** @param {{ drivers: import('../../api/schema').NotifiedDriver[] }} props */
export function NotifiedDrivers({ drivers }) {
  const { t } = useTranslation();
  const isEmpty = drivers.length === 0;
  return (
    <View
      className={`shrink overflow-hidden rounded-card border border-white/20 bg-white/10 ${isEmpty ? 'grow' : ''}`}
    >
      <ScrollView contentContainerClassName="grow gap-2.5 px-4 py-3" persistentScrollbar>
        {isEmpty && <NoDriversHint />}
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
