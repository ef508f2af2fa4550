import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatCountdown } from '../../utils/formatters';
import { CountdownRing } from '../ui/CountdownRing';
import { Heading, Text } from '../ui/Text';

/** The time until a searching trip expires, and how many drivers have the order. */
export function OrderCountdown({ trip }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <View>
      <CountdownRing
        startedAt={trip.createdAt}
        deadline={trip.expiresAt}
        size={isCompact ? 100 : 132}
        color={colors.white}
        fillColor={colors.primary.dark}
      >
        {(secondsLeft) => (
          <Text size={isCompact ? 22 : 36} weight="bold" align="center" color={colors.white}>
            {formatCountdown(secondsLeft)}
          </Text>
        )}
      </CountdownRing>
      <Heading align="center" color={colors.white} className="mt-4">
        {t('customer:waiting.title')}
      </Heading>
      <Text aria-live="polite" size={14} align="center" color={colors.white}>
        {t('customer:waiting.notified', { count: trip.notifiedDrivers.length })}
      </Text>
    </View>
  );
}
