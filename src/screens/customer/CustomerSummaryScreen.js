import { useTranslation } from 'react-i18next';
import { CompletedTripSummary } from '../../components/trip/CompletedTripSummary';

export function CustomerSummaryScreen({ trip }) {
  const { t } = useTranslation();
  return (
    <CompletedTripSummary
      trip={trip}
      title={t('customer:summary.title')}
      cashLabel={t('customer:summary.cashLabel')}
      otherParty={trip.driver}
    />
  );
}
