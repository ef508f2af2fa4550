import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { PromotionFields } from '../../components/admin/PromotionFields';
import { PromotionPreview } from '../../components/admin/PromotionPreview';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { usePromotionForm } from '../../hooks/usePromotionForm';

export function PromotionEditorScreen({ route }) {
  const { t } = useTranslation();
  const promotion = route.params?.promotion;
  const { control, submitForm, isSaving, deleteCommand } = usePromotionForm(promotion);

  return (
    <Screen
      title={promotion ? t('admin:promotionEditor.editTitle') : t('admin:promotions.create')}
      footer={
        <Button
          label={promotion ? t('common:saveChanges') : t('admin:promotionEditor.publish')}
          isLoading={isSaving}
          isDisabled={deleteCommand.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenContent>
        <PromotionPreview control={control} />
        <PromotionFields control={control} />
        {promotion && (
          <Button
            label={t('admin:deletePromotion.action')}
            icon={Trash2}
            variant="dangerOutline"
            size="small"
            isLoading={deleteCommand.isPending}
            onPress={deleteCommand.run}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
