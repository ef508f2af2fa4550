import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchAddress } from '../api/mapApi';
import { useIsLocating } from '../store/customerLocationStore';
import { useDraftStop } from '../store/orderDraftStore';

export function createAddressQuery(point) {
  return { queryKey: ['address', point], queryFn: () => fetchAddress(point), staleTime: Infinity };
}

/**
 * Returns the `label` of a stop: its own address, the server's address for a map pin, or a
 * description while that is missing.
 *
 * @param {import('../store/orderDraftStore').DraftStop | null} stop
 */
export function useStopAddress(stop) {
  const { t } = useTranslation();
  const { data, error } = useQuery({
    ...createAddressQuery(stop),
    enabled: stop !== null && !stop.address,
  });
  const isOutsideServiceArea = error?.code === 'outside_service_area';

  function describeMissingAddress() {
    if (isOutsideServiceArea) return t('customer:stop.outsideServiceArea');
    return error ? t('customer:stop.unknownAddress') : t('customer:stop.loadingAddress');
  }

  return {
    label: stop?.address ?? data?.address ?? describeMissingAddress(),
    isOutsideServiceArea,
  };
}

/** Returns the text for the draft's `pickup` or `dropoff`, also while it is not set. */
export function useDraftStopLabel(kind) {
  const { t } = useTranslation();
  const stop = useDraftStop(kind);
  const isLocating = useIsLocating();
  const { label } = useStopAddress(stop);
  if (stop) return label;
  return kind === 'pickup' && isLocating
    ? t('customer:home.locating')
    : t(`customer:stop.choose.${kind}`);
}
