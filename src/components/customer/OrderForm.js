import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useDraftStop } from '../../store/orderDraftStore';
import { Text } from '../ui/Text';
import { DraftStops } from './DraftStops';
import { FareEstimate } from './FareEstimate';
import { LoadNoteField } from './LoadNoteField';
import { LocationNotice } from './LocationNotice';

function PaymentHint() {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row items-center justify-center gap-2">
      <Banknote size={20} color={colors.success.DEFAULT} />
      <Text size={13} weight="semibold" color={colors.success.DEFAULT} className="shrink">
        {t('customer:fare.fixedCashFare')}
      </Text>
    </View>
  );
}

/** The content of Home's sheet once there is a drop-off. */
export function OrderForm({ estimateQuery }) {
  const isCompact = useIsCompactScreen();
  const pickup = useDraftStop('pickup');
  return (
    <>
      <DraftStops />
      {pickup ? (
        <>
          <FareEstimate estimateQuery={estimateQuery} />
          <LoadNoteField />
          {!isCompact && <PaymentHint />}
        </>
      ) : (
        <LocationNotice />
      )}
    </>
  );
}
