import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../services/errorService';
import { useIsOnline } from '../../store/connectionStore';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/RetryNotice';
import { FareCard } from './FareCard';

// Only other pins can resolve these, so they have no Retry.
const REFUSAL_CODES = ['same_location', 'outside_service_area'];

function EstimateError({ error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (REFUSAL_CODES.includes(error.code)) {
    return <Notice icon={MapPinOff} tone="danger" message={getErrorMessage(error)} />;
  }
  if (!isOnline)
    return <Notice icon={WifiOff} tone="neutral" message={t('customer:fare.offline')} />;
  return <RetryNotice message={getErrorMessage(error)} onRetry={onRetry} />;
}

/** The fare of `useTripEstimate`'s query, or the reason why there is none. */
export function FareEstimate({ estimateQuery }) {
  const { t } = useTranslation();
  const { data: estimate, error, refetch } = estimateQuery;
  if (error && !estimate) return <EstimateError error={error} onRetry={refetch} />;

  return (
    <>
      <FareCard estimate={estimate} />
      {estimate?.distanceSource === 'straight_line' && (
        <Notice icon={RouteOff} tone="warning" message={t('customer:fare.approximateRoute')} />
      )}
    </>
  );
}
