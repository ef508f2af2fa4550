import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SecondaryText } from '../ui/Text';
import { AdminPromotionCard } from './AdminPromotionCard';

/** Follows the form as it is typed. An empty field shows its label. */
export function PromotionPreview({ control }) {
  const { t } = useTranslation();
  const draft = useWatch({ control });
  const promotion = {
    ...draft,
    title: draft.title.trim() || t('admin:promotionEditor.labels.title'),
    body: draft.body.trim() || t('admin:promotionEditor.labels.body'),
  };
  return (
    <View className="gap-2">
      <SecondaryText role="heading" size={14} weight="semibold" className="px-1">
        {t('admin:promotionEditor.preview')}
      </SecondaryText>
      <AdminPromotionCard promotion={promotion} />
    </View>
  );
}
