import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatNumber } from '../../utils/formatters';
import { Card } from '../ui/Card';
import { Money } from '../ui/Money';
import { SecondaryText, Text } from '../ui/Text';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 112;

function DayBar({ day, heightFraction, isToday }) {
  const { t } = useTranslation();
  const weekday = t(`history:earnings.weekdays.${dayjs(day.date).day()}`);
  return (
    <View
      accessible
      aria-label={`${weekday} ${formatMoney(day.earningsEgp)}`}
      className="grow items-center gap-1"
    >
      <SecondaryText size={12}>{formatNumber(day.earningsEgp)}</SecondaryText>
      <View
        className={`w-7 rounded-sm ${isToday ? 'bg-primary' : 'bg-primary-outline'}`}
        style={{ height: Math.max(MIN_BAR_HEIGHT, heightFraction * MAX_BAR_HEIGHT) }}
      />
      <SecondaryText size={12}>{weekday}</SecondaryText>
    </View>
  );
}

/** @param {{ days: import('../../api/schema').DailyEarnings[] }} props Oldest first, ending today. */
export function EarningsChart({ days }) {
  const { t } = useTranslation();
  const amounts = days.map((day) => day.earningsEgp);
  const maxAmount = Math.max(1, ...amounts);

  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <Text role="heading" weight="semibold">
          {t('history:earnings.lastSevenDays')}
        </Text>
        <Money amount={amounts.reduce((sum, amount) => sum + amount, 0)} size={18} />
      </View>
      <View className="-mx-2 flex-row items-end">
        {days.map((day, index) => (
          <DayBar
            key={day.date}
            day={day}
            heightFraction={day.earningsEgp / maxAmount}
            isToday={index === days.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
