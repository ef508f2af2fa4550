import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../store/sessionStore';
import { getFirstName } from '../../utils/names';
import { Heading, SecondaryText } from '../ui/Text';
import { Tricycle } from '../ui/Tricycle';

const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 12;

function getGreetingKey() {
  const hour = new Date().getHours();
  const isMorning = hour >= MORNING_START_HOUR && hour < MORNING_END_HOUR;
  return isMorning ? 'customer:home.morningGreeting' : 'customer:home.eveningGreeting';
}

export function Greeting() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) return null;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Heading size={20} numberOfLines={1}>
          {t(getGreetingKey(), { name: getFirstName(user.name) })}
        </Heading>
        <SecondaryText>{t('customer:home.tagline')}</SecondaryText>
      </View>
      <Tricycle width={84} />
    </View>
  );
}
