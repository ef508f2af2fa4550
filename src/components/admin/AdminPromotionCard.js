import { useTranslation } from 'react-i18next';
import { getPromotionStatus } from '../../services/admin/adminTimeService';
import { joinDetails } from '../../utils/formatters';
import { PromotionCard } from '../promotion/PromotionCard';
import { Badge } from '../ui/Badge';

const TONE_BY_STATUS = { scheduled: 'warning', active: 'success', ended: 'neutral' };

/** The card that users see, with a badge for its status and audience. */
export function AdminPromotionCard({ promotion, onPress }) {
  const { t } = useTranslation();
  const status = getPromotionStatus(promotion);
  const label = joinDetails(
    t(`admin:promotions.status.${status}`),
    t(`admin:promotions.audiences.${promotion.audience}`),
  );
  return (
    <PromotionCard
      promotion={promotion}
      trailing={<Badge label={label} tone={TONE_BY_STATUS[status]} />}
      onPress={onPress}
    />
  );
}
