import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { formatDate } from '../../utils/dates';
import { ModalSheet } from '../ui/ModalSheet';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Calendar } from './Calendar';

function DateField({ label, value, onChange, ...calendarProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View className="flex-1 gap-1.5">
      <Text size={14} weight="semibold">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${formatDate(value)}`}
        onPress={() => setIsOpen(true)}
        className="min-h-13 grow flex-row items-center gap-2 rounded-field border border-border bg-field px-3"
      >
        <CalendarDays size={20} color={colors.primary.DEFAULT} />
        <Text weight="semibold" className="flex-1">
          {formatDate(value)}
        </Text>
      </Touchable>
      {isOpen && (
        <ModalSheet title={label} onClose={() => setIsOpen(false)}>
          <Calendar initialDate={value} onSelect={selectDate} {...calendarProps} />
        </ModalSheet>
      )}
    </View>
  );
}

/** A promotion's first and last days. The last day can never precede the first. */
export function PeriodFields({ control }) {
  const { t } = useTranslation();
  const { value: validFrom, onChange: setValidFrom } = useController({
    control,
    name: 'validFrom',
  }).field;
  const { value: validTo, onChange: setValidTo } = useController({
    control,
    name: 'validTo',
  }).field;
  const period = { validFrom, validTo };

  function changeFirstDay(date) {
    setValidFrom(date);
    if (date > validTo) setValidTo(date);
  }

  return (
    <>
      <View className="flex-row gap-3">
        <DateField
          label={t('admin:promotionEditor.validFrom')}
          value={validFrom}
          period={period}
          onChange={changeFirstDay}
        />
        <DateField
          label={t('admin:promotionEditor.validTo')}
          value={validTo}
          period={period}
          minimumDate={validFrom}
          onChange={setValidTo}
        />
      </View>
      <SecondaryText>{t('admin:promotionEditor.periodHint')}</SecondaryText>
    </>
  );
}
