import { useMutation } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { completeTrip, startTrip } from '../../api/tripApi';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { runTripCommand } from '../../services/currentTripService';
import { requestConfirmation } from '../../store/confirmationStore';
import { formatMoney } from '../../utils/formatters';
import { Button } from '../ui/Button';

function StartButton({ trip }) {
  const { t } = useTranslation();
  const start = useMutation({ mutationFn: () => runTripCommand(() => startTrip(trip.id)) });
  const isGuarded = useDoubleTapGuard();
  return (
    <Button
      label={t('driver:trip.start')}
      size="large"
      haptic="medium"
      isLoading={start.isPending}
      disabled={isGuarded || start.isPending}
      onPress={start.mutate}
    />
  );
}

function CompleteButton({ trip }) {
  const { t } = useTranslation();
  const complete = useMutation({ mutationFn: () => runTripCommand(() => completeTrip(trip.id)) });

  async function confirmCompletion() {
    const isConfirmed = await requestConfirmation({
      icon: Banknote,
      title: t('driver:trip.completeTitle'),
      message: t('driver:trip.completeMessage', { fare: formatMoney(trip.fareEgp) }),
      confirmLabel: t('driver:trip.completeConfirm'),
      cancelLabel: t('driver:trip.completeCancel'),
    });
    if (isConfirmed) complete.mutate();
  }

  return (
    <Button
      label={t('driver:trip.complete')}
      variant="success"
      size="large"
      isLoading={complete.isPending}
      onPress={confirmCompletion}
    />
  );
}

/** Start, and then Complete. */
export function TripStepButton({ trip }) {
  return trip.status === 'accepted' ? <StartButton trip={trip} /> : <CompleteButton trip={trip} />;
}
