import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Text } from '../ui/Text';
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
    <View className="gap-1.5 rounded-sheet bg-primary-tint p-2">
      <Text role="heading" size={14} weight="semibold" color={colors.primary.dark} className="px-3">
        {t('admin:promotionEditor.preview')}
      </Text>
      <AdminPromotionCard promotion={promotion} />
    </View>
  );
}
