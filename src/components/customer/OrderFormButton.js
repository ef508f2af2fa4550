import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrderDraftStore } from '../../store/orderDraftStore';
import { Button } from '../ui/Button';
import { OrderButton } from './OrderButton';

/** The next step of the order form: choosing the missing pick-up, or ordering. */
export function OrderFormButton({ estimate, onFareChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickup, loadNote } = useOrderDraftStore();

  if (!pickup) {
    return (
      <Button
        label={t('customer:stop.choose.pickup')}
        onPress={() => navigation.navigate('PlaceSearch', { kind: 'pickup' })}
      />
    );
  }
  return (
    <OrderButton
      label={t('customer:fare.order')}
      estimate={estimate}
      loadNote={loadNote}
      onFareChange={onFareChange}
    />
  );
}
