import { useTranslation } from 'react-i18next';
import { TabbedScreen } from '../../components/history/TabbedScreen';
import { TripList } from '../../components/history/TripList';
import { PromotionList } from '../../components/promotion/PromotionList';

const COMPONENTS_BY_TAB = { trips: TripList, promotions: PromotionList };

export function TripHistoryScreen() {
  const { t } = useTranslation();
  return <TabbedScreen title={t('history:title')} componentsByTab={COMPONENTS_BY_TAB} />;
}
