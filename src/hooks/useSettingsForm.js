import FileText from 'lucide-react-native/icons/file-text';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  convertToFormValues,
  getSettingsChanges,
  saveSettings,
} from '../services/admin/adminSettingsService';
import { requestConfirmation } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { useAdminCommand } from './useAdminCommand';
import { SETTINGS_QUERY_KEY } from './useAdminQueries';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Edits `settings`. A refetch updates the untouched fields and keeps the edited ones. */
export function useSettingsForm(settings) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm({
    mode: 'onTouched',
    values: convertToFormValues(settings),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const saveCommand = useAdminCommand({
    mutationFn: saveSettings,
    successMessage: t('admin:settings.success'),
    resultQueryKey: SETTINGS_QUERY_KEY,
  });
  useDiscardConfirmation(Object.values(formState.dirtyFields).includes(true));

  function resetForm(savedSettings) {
    reset(convertToFormValues(savedSettings), { keepDirtyValues: false });
  }

  function confirmPolicyVersion(version) {
    return requestConfirmation({
      icon: FileText,
      title: t('admin:settings.raisePolicy.title', { version }),
      message: t('admin:settings.raisePolicy.message'),
      confirmLabel: t('admin:settings.raisePolicy.confirm'),
    });
  }

  async function saveChanges(formValues) {
    const changes = getSettingsChanges(formValues, settings);
    if (Object.keys(changes).length === 0) {
      resetForm(settings);
      showToast(t('admin:settings.unchanged'));
      return;
    }
    if (changes.policyVersion && !(await confirmPolicyVersion(changes.policyVersion))) return;
    saveCommand.run(changes, { onSuccess: resetForm });
  }

  return {
    control,
    submitForm: handleSubmit(saveChanges, () => showToast(t('admin:settings.invalid'), 'error')),
    isSaving: saveCommand.isPending,
  };
}
