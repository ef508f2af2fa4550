import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../services/deviceService';
import { movePickupToCurrentLocation } from '../../services/customer/pickupLocationService';
import { showErrorToast } from '../../services/errorService';
import { useLocationProblem } from '../../store/customerLocationStore';
import { useDraftStop } from '../../store/orderDraftStore';
import { Notice } from '../ui/Notice';

const ACTION_BY_PROBLEM = {
  denied: { labelKey: 'customer:location.allow', run: movePickupToCurrentLocation },
  blocked: {
    labelKey: 'customer:location.openSettings',
    run: () => getDevice().links.openAppSettings().catch(showErrorToast),
  },
  unavailable: { labelKey: 'common:retry', run: movePickupToCurrentLocation },
};

/** Says why the phone's position is not the pick-up, until a pick-up is set. */
export function LocationNotice() {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  const pickup = useDraftStop('pickup');
  if (!problem || pickup) return null;

  const action = ACTION_BY_PROBLEM[problem];
  return (
    <Notice
      icon={LocateOff}
      tone="warning"
      message={t(`customer:location.problem.${problem}`)}
      actionLabel={action && t(action.labelKey)}
      onAction={action?.run}
    />
  );
}
