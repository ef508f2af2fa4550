import { useMutation } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { requestAccountDeletion, updateProfile } from '../services/accountService';
import { showErrorToast } from '../services/errorService';
import { requestConfirmation } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';

/** An action that needs confirmation, and that the server refuses during a trip. */
function useAccountAction({ mutationFn, confirmation, activeTripMessage }) {
  const { mutate, isPending } = useMutation({
    mutationFn,
    onError(error) {
      if (error.code === 'active_trip_exists') showToast(activeTripMessage, 'error');
      else showErrorToast(error);
    },
  });

  async function startAction() {
    if (await requestConfirmation(confirmation)) mutate();
  }

  return { startAction, isPending };
}

/** @param {'customer' | 'driver'} targetRole */
export function useRoleSwitch(targetRole) {
  const { t } = useTranslation();
  return useAccountAction({
    mutationFn: () => updateProfile({ role: targetRole }),
    confirmation: {
      icon: ArrowLeftRight,
      title: t(`account:roleSwitch.${targetRole}.title`),
      message: t(`account:roleSwitch.${targetRole}.message`),
      confirmLabel: t(`account:roleSwitch.${targetRole}.confirm`),
    },
    activeTripMessage: t('account:roleSwitch.activeTrip'),
  });
}

export function useDeletionRequest() {
  const { t } = useTranslation();
  return useAccountAction({
    mutationFn: requestAccountDeletion,
    confirmation: {
      icon: Trash2,
      title: t('account:deletion.title'),
      message: t('account:deletion.message'),
      confirmLabel: t('account:deletion.confirm'),
      isDestructive: true,
    },
    activeTripMessage: t('account:deletion.activeTrip'),
  });
}
