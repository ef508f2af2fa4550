import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, radii } from '../../constants/tokens';
import { getToday } from '../../services/admin/adminTimeService';
import { addToIsoDate, getMonthWeeks, WEEKDAY_INDEXES } from '../../utils/calendar';
import { formatWeekdayAndDate } from '../../utils/dates';
import { IconButton } from '../ui/IconButton';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_END_STYLES = {
  [WEEKDAY_INDEXES[0]]: { borderTopStartRadius: radii.full, borderBottomStartRadius: radii.full },
  [WEEKDAY_INDEXES.at(-1)]: { borderTopEndRadius: radii.full, borderBottomEndRadius: radii.full },
};

function getDayColor({ isEndpoint, isDisabled }) {
  if (isEndpoint) return colors.white;
  return isDisabled ? colors.foreground.faint : colors.foreground.DEFAULT;
}

/** The band behind a day, in two halves so that it stops at the centre of each endpoint. */
function PeriodBand({ date, period: { validFrom, validTo } }) {
  const joinsPreviousDay = date > validFrom && date <= validTo;
  const joinsNextDay = date >= validFrom && date < validTo;
  const rowEndStyle = ROW_END_STYLES[dayjs(date).day()];
  return (
    <View className="absolute h-10 w-full flex-row overflow-hidden" style={rowEndStyle}>
      <View className={`flex-1 ${joinsPreviousDay ? 'bg-primary-tint' : 'bg-white'}`} />
      <View className={`flex-1 ${joinsNextDay ? 'bg-primary-tint' : 'bg-white'}`} />
    </View>
  );
}

function DayCell({ date, period, isDisabled, onSelect }) {
  const isEndpoint = date === period.validFrom || date === period.validTo;
  return (
    <Touchable
      aria-label={formatWeekdayAndDate(date)}
      aria-selected={date >= period.validFrom && date <= period.validTo}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className="flex-1 items-center justify-center"
    >
      <PeriodBand date={date} period={period} />
      <View
        className="h-10 w-10 items-center justify-center rounded-full border"
        style={{
          backgroundColor: isEndpoint ? colors.primary.DEFAULT : colors.transparent,
          borderColor: date === getToday() ? colors.primary.DEFAULT : colors.transparent,
        }}
      >
        <Text weight="semibold" align="center" color={getDayColor({ isEndpoint, isDisabled })}>
          {dayjs(date).date()}
        </Text>
      </View>
    </Touchable>
  );
}

function MonthHeader({ visibleDate, onChange }) {
  const { t } = useTranslation();
  const addMonths = (monthCount) => onChange(addToIsoDate(visibleDate, monthCount, 'month'));
  return (
    <View className="gap-3 pb-1">
      <View className="flex-row items-center px-3">
        <IconButton
          icon={ChevronRight}
          label={t('admin:calendar.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <Text aria-live="polite" size={18} weight="semibold" align="center" className="flex-1">
          {dayjs(visibleDate).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('admin:calendar.nextMonth')}
          onPress={() => addMonths(1)}
        />
      </View>
      <View className="flex-row">
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <SecondaryText key={weekdayIndex} size={12} align="center" className="flex-1">
            {dayjs(visibleDate).day(weekdayIndex).format('ddd')}
          </SecondaryText>
        ))}
      </View>
    </View>
  );
}

/**
 * A month grid that opens on `initialDate` and marks `period`, both endpoints included. Days before
 * `minimumDate` are disabled. Every date is `YYYY-MM-DD`.
 */
export function Calendar({ initialDate, period, minimumDate, onSelect }) {
  const [visibleDate, setVisibleDate] = useState(initialDate);
  return (
    <View className="-mx-3.5">
      <MonthHeader visibleDate={visibleDate} onChange={setVisibleDate} />
      {getMonthWeeks(visibleDate).map((week, weekIndex) => (
        <View key={weekIndex} className="h-12 flex-row">
          {week.map((date, columnIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                period={period}
                isDisabled={minimumDate !== undefined && date < minimumDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={columnIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
