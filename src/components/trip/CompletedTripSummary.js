import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useBackHandler } from '../../hooks/useBackHandler';
import { dismissEndedTrip } from '../../store/currentTripStore';
import { formatTime } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { FadeIn } from '../ui/FadeIn';
import { IconCircle } from '../ui/IconCircle';
import { Money } from '../ui/Money';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { Heading, SecondaryText, Text } from '../ui/Text';
import { FareBreakdown } from './FareBreakdown';
import { PersonRow } from './PersonRow';
import { TripStops } from './TripStops';

/** The whole summary screen of a completed trip, for either role. */
export function CompletedTripSummary({ trip, title, cashLabel, otherParty }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  useBackHandler(dismissEndedTrip);

  return (
    <Screen
      background="white"
      footer={<Button label={t('common:close')} onPress={dismissEndedTrip} />}
    >
      <ScreenContent className="justify-center gap-4 px-5 py-4">
        <FadeIn style={{ alignItems: 'center' }}>
          <View className={`mb-2 rounded-full bg-primary-tint ${isCompact ? 'p-2' : 'p-4'}`}>
            <IconCircle icon={Check} tone="solid" size={isCompact ? 48 : 72} />
          </View>
          <Heading size={26} align="center">
            {title}
          </Heading>
          <SecondaryText size={16} align="center">
            {t('trip:completedAt', { time: formatTime(trip.completedAt) })}
          </SecondaryText>
        </FadeIn>
        <View accessible className="items-center rounded-sheet bg-primary-subtle px-4 pb-2 pt-4">
          <Text weight="semibold" align="center">
            {cashLabel}
          </Text>
          <Money amount={trip.fareEgp} size={56} />
        </View>
        <Card>
          <TripStops trip={trip} />
          <Divider />
          <FareBreakdown trip={trip} />
          <Divider />
          <PersonRow name={otherParty.name} isVerified={otherParty.verified} />
        </Card>
      </ScreenContent>
    </Screen>
  );
}
