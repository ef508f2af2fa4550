import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotifiedDrivers } from '../../components/customer/NotifiedDrivers';
import { OrderCountdown } from '../../components/customer/OrderCountdown';
import { OrderSummaryRow } from '../../components/customer/OrderSummaryRow';
import { WaitingFrame } from '../../components/customer/WaitingFrame';
import { Button } from '../../components/ui/Button';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { cancelOrder } from '../../services/customer/orderService';
import { hideToast } from '../../store/toastStore';

export function WaitingScreen({ trip }) {
  const { t } = useTranslation();
  const cancellation = useMutation({ mutationFn: cancelOrder });
  const isGuarded = useDoubleTapGuard();

  // An order whose reply was lost shows an error toast, which is wrong once its trip appears.
  useEffect(() => hideToast(), []);

  return (
    <WaitingFrame trip={trip}>
      <OrderCountdown trip={trip} />
      <View className="flex-1">
        <NotifiedDrivers drivers={trip.notifiedDrivers} />
      </View>
      <OrderSummaryRow trip={trip} />
      <Button
        label={t('customer:waiting.cancel')}
        variant="dangerOutline"
        isLoading={cancellation.isPending}
        disabled={isGuarded || cancellation.isPending}
        onPress={() => cancellation.mutate(trip.id)}
      />
    </WaitingFrame>
  );
}
