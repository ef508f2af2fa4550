import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createPromotion, deletePromotion, updatePromotion } from '../api/adminApi';
import { getDefaultPromotionPeriod } from '../services/admin/adminTimeService';
import { useAdminCommand } from './useAdminCommand';
import { useFormExit } from './useFormExit';

const EMPTY_PROMOTION = { audience: 'customer', title: '', body: '' };

/** Edits `promotion`, or creates one when it is undefined. Leaves the screen when that is done. */
export function usePromotionForm(promotion) {
  const { t } = useTranslation();
  const { id, ...defaultValues } = promotion ?? {
    ...EMPTY_PROMOTION,
    ...getDefaultPromotionPeriod(),
  };
  const { control, handleSubmit, formState } = useForm({ defaultValues });

  const saveCommand = useAdminCommand({
    mutationFn: (request) => (id ? updatePromotion(id, request) : createPromotion(request)),
    successMessage: t('admin:promotionEditor.success'),
  });
  const deleteCommand = useAdminCommand({
    mutationFn: () => deletePromotion(id),
    successMessage: t('admin:deletePromotion.success'),
    confirmation: {
      icon: Trash2,
      title: t('admin:deletePromotion.title'),
      message: t('admin:deletePromotion.message'),
      confirmLabel: t('admin:deletePromotion.confirm'),
      isDestructive: true,
    },
  });

  const isFinished = saveCommand.isSuccess || deleteCommand.isSuccess;
  useFormExit({ isDirty: formState.isDirty, isFinished });

  return {
    control,
    submitForm: handleSubmit((request) => saveCommand.run(request)),
    isSaving: saveCommand.isPending || saveCommand.isSuccess,
    deleteCommand,
  };
}
