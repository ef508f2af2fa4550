import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import {
  approveDriver,
  blockUser,
  deleteUser,
  dismissDeletionRequest,
  recordDeletionRequest,
  rejectDriver,
  unblockUser,
} from '../api/adminApi';
import { convertToLocalPhone } from '../utils/phone';
import { useAdminCommand } from './useAdminCommand';
import { getUserQueryKey } from './useAdminQueries';

export function useVerificationCommands(user) {
  const { t } = useTranslation();
  const resultQueryKey = getUserQueryKey(user.id);
  return {
    approveCommand: useAdminCommand({
      mutationFn: (submittedAt) => approveDriver(user.id, submittedAt),
      successMessage: t('admin:approve.success'),
      resultQueryKey,
    }),
    rejectCommand: useAdminCommand({
      mutationFn: (reason) => rejectDriver(user.id, reason),
      successMessage: t('admin:reject.success'),
      resultQueryKey,
    }),
    withdrawCommand: useAdminCommand({
      mutationFn: (reason) => rejectDriver(user.id, reason),
      successMessage: t('admin:withdraw.success'),
      resultQueryKey,
    }),
  };
}

export function useBlockCommands(user) {
  const { t } = useTranslation();
  const resultQueryKey = getUserQueryKey(user.id);
  return {
    blockCommand: useAdminCommand({
      mutationFn: (reason) => blockUser(user.id, reason),
      successMessage: t('admin:block.success'),
      resultQueryKey,
    }),
    unblockCommand: useAdminCommand({
      mutationFn: () => unblockUser(user.id),
      successMessage: t('admin:unblock.success'),
      resultQueryKey,
      confirmation: {
        icon: LockOpen,
        title: t('admin:unblock.title'),
        message: t('admin:unblock.message'),
        confirmLabel: t('admin:unblock.confirm'),
      },
    }),
  };
}

export function useDeletionCommands(user) {
  const { t } = useTranslation();
  const resultQueryKey = getUserQueryKey(user.id);
  const name = user.name ?? convertToLocalPhone(user.phone);
  return {
    recordCommand: useAdminCommand({
      mutationFn: () => recordDeletionRequest(user.id),
      successMessage: t('admin:recordDeletion.success'),
      resultQueryKey,
      confirmation: {
        icon: UserRoundX,
        title: t('admin:recordDeletion.title'),
        message: t('admin:recordDeletion.message'),
        confirmLabel: t('admin:recordDeletion.confirm'),
        isDestructive: true,
      },
    }),
    dismissCommand: useAdminCommand({
      mutationFn: () => dismissDeletionRequest(user.id),
      successMessage: t('admin:dismissDeletion.success'),
      resultQueryKey,
      confirmation: {
        icon: Undo2,
        title: t('admin:dismissDeletion.title'),
        message: t('admin:dismissDeletion.message', { name }),
        confirmLabel: t('admin:dismissDeletion.confirm'),
      },
    }),
    completeCommand: useAdminCommand({
      mutationFn: () => deleteUser(user.id),
      successMessage: t('admin:completeDeletion.success'),
      confirmation: {
        icon: Trash2,
        title: t('admin:completeDeletion.title', { name }),
        message: t('admin:completeDeletion.message'),
        confirmLabel: t('admin:completeDeletion.confirm'),
        isDestructive: true,
      },
    }),
  };
}
