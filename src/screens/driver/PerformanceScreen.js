import { useTranslation } from 'react-i18next';
import { TabbedScreen } from '../../components/history/TabbedScreen';
import { TripList } from '../../components/history/TripList';
import { EarningsOverview } from '../../components/performance/EarningsOverview';
import { PromotionList } from '../../components/promotion/PromotionList';

const COMPONENTS_BY_TAB = {
  earnings: EarningsOverview,
  trips: TripList,
  promotions: PromotionList,
};

export function PerformanceScreen() {
  const { t } = useTranslation();
  return <TabbedScreen title={t('history:performanceTitle')} componentsByTab={COMPONENTS_BY_TAB} />;
}
