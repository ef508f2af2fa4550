import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelTrip } from '../../api/tripApi';
import { runTripCommand } from '../../services/currentTripService';
import { Button } from '../ui/Button';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { ModalSheet } from '../ui/ModalSheet';

const CANCEL_REASONS = ['no_show', 'load_too_large', 'breakdown'];

export function CancelTripSheet({ trip, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const cancel = useMutation({
    mutationFn: () => runTripCommand(() => cancelTrip(trip.id, reason)),
  });
  const title = t('driver:tripProblem.reasonTitle');
  const options = CANCEL_REASONS.map((value) => ({
    value,
    label: t(`trip:cancelReason.${value}`),
  }));

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('driver:tripProblem.confirmCancel')}
            variant="danger"
            isDisabled={!reason}
            isLoading={cancel.isPending}
            onPress={cancel.mutate}
          />
          <Button label={t('common:back')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <ChoiceGroup label={title} options={options} value={reason} onChange={setReason} />
    </ModalSheet>
  );
}
