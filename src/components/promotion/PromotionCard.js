import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { formatDate } from '../../utils/dates';
import { Card, Divider } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { SecondaryText, Text } from '../ui/Text';

/** `trailing` follows the dates, such as a status badge. */
export function PromotionCard({ promotion, trailing, onPress }) {
  const { t } = useTranslation();
  const { title, body, validFrom, validTo } = promotion;
  const period =
    validFrom === validTo
      ? t('history:promotions.singleDay', { date: formatDate(validTo) })
      : t('history:promotions.period', { from: formatDate(validFrom), to: formatDate(validTo) });

  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={TicketPercent} tone="solid" size={48} />
        <Text size={18} weight="bold" className="flex-1">
          {title}
        </Text>
      </View>
      <Text size={14} color={colors.foreground.muted}>
        {body}
      </Text>
      <Divider />
      <View className="flex-row items-center gap-2">
        <CalendarDays size={16} color={colors.foreground.secondary} />
        <SecondaryText className="flex-1">{period}</SecondaryText>
        {trailing}
      </View>
    </Card>
  );
}

export function PromotionCardSkeleton() {
  return (
    <Card>
      <SkeletonRow />
      <SkeletonBlock className="h-3 w-full" />
      <Divider />
      <SkeletonBlock className="h-3 w-2/5" />
    </Card>
  );
}
