import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useDeletionRequest, useRoleSwitch } from '../../hooks/useAccountActions';
import { signOut } from '../../services/accountService';
import { requestConfirmation } from '../../store/confirmationStore';
import { clearSavedPhone } from '../../store/signInStore';
import { showToast } from '../../store/toastStore';
import { ActionRow } from '../ui/ActionRow';
import { ListRow } from '../ui/ListRow';

export function RoleSwitchRow({ currentRole }) {
  const { t } = useTranslation();
  const targetRole = currentRole === 'driver' ? 'customer' : 'driver';
  const roleSwitch = useRoleSwitch(targetRole);
  return (
    <ActionRow
      onPress={roleSwitch.startAction}
      isLoading={roleSwitch.isPending}
      icon={ArrowLeftRight}
      title={t('account:roleSwitch.action')}
      subtitle={t(`account:roleSwitch.${targetRole}.description`)}
    />
  );
}

export function DeletionRow() {
  const { t } = useTranslation();
  const deletionRequest = useDeletionRequest();
  return (
    <ActionRow
      onPress={deletionRequest.startAction}
      isLoading={deletionRequest.isPending}
      icon={Trash2}
      tone="danger"
      title={t('account:deletion.action')}
      subtitle={t('account:deletion.description')}
    />
  );
}

export function SavedPhoneRow() {
  const { t } = useTranslation();

  function handlePress() {
    clearSavedPhone();
    showToast(t('account:savedPhone.cleared'), 'success');
  }

  return (
    <ListRow
      icon={Smartphone}
      aria-label={t('account:savedPhone.action')}
      title={t('account:savedPhone.action')}
      subtitle={t('account:savedPhone.description')}
      hasChevron={false}
      onPress={handlePress}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('account:signOut.title'),
      message: t('account:signOut.message'),
      confirmLabel: t('account:signOut.confirm'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <ListRow
      icon={LogOut}
      tone="neutral"
      title={t('account:signOut.action')}
      onPress={handlePress}
    />
  );
}
