import Calculator from 'lucide-react-native/icons/calculator';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useExampleFareQuery } from '../../hooks/useAdminQueries';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getNumberError } from '../../services/admin/adminSettingsService';
import { parseDecimal } from '../../utils/decimals';
import { formatKilometers } from '../../utils/formatters';
import { Money } from '../ui/Money';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/RetryNotice';
import { Text } from '../ui/Text';

/** Returns the price in the field `name`, or null while it is invalid. */
function useTypedPrice(control, name) {
  const text = useDebouncedValue(useWatch({ control, name }));
  return getNumberError(name, text) ? null : parseDecimal(text).value;
}

/** The server's fare for an example trip at the prices in the form, saved or not. */
export function ExampleFare({ control }) {
  const { t } = useTranslation();
  const baseFareEgp = useTypedPrice(control, 'baseFareEgp');
  const perKmEgp = useTypedPrice(control, 'perKmEgp');
  const fareQuery = useExampleFareQuery(baseFareEgp, perKmEgp);
  const example = fareQuery.data;

  if (!fareQuery.isEnabled) {
    return (
      <Notice icon={Calculator} tone="neutral" message={t('admin:settings.example.invalid')} />
    );
  }
  if (fareQuery.isLoadingError) {
    return (
      <RetryNotice
        icon={Calculator}
        tone="neutral"
        message={t('admin:settings.example.error')}
        onRetry={fareQuery.refetch}
      />
    );
  }
  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-3 rounded-md bg-primary-subtle px-3.5"
    >
      <Text size={14} weight="semibold" className="flex-1">
        {example
          ? t('admin:settings.example.label', { distance: formatKilometers(example.distanceKm) })
          : t('common:loading')}
      </Text>
      {example && !fareQuery.isPlaceholderData ? (
        <Money amount={example.fareEgp} size={18} />
      ) : (
        <ActivityIndicator color={colors.primary.DEFAULT} />
      )}
    </View>
  );
}
