import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Money } from '../ui/Money';
import { Text } from '../ui/Text';

export function CashFareRow({ fareEgp }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="-mt-1 mb-1 flex-row items-center gap-3 rounded-field bg-page px-3.5 py-2"
    >
      <Banknote size={22} color={colors.success.DEFAULT} />
      <Text weight="semibold" className="flex-1">
        {t('customer:trip.cashFare')}
      </Text>
      <Money amount={fareEgp} />
    </View>
  );
}
