import CircleX from 'lucide-react-native/icons/circle-x';
import Headset from 'lucide-react-native/icons/headset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/tokens';
import { openTripSupport } from '../../services/contactService';
import { useSupportNumber } from '../../store/configStore';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { TextButton } from '../ui/TextButton';
import { CancelTripSheet } from './CancelTripSheet';

/** Opens support. Before the start, it first offers a choice between support and cancelling. */
export function TripProblemButton({ trip }) {
  const { t } = useTranslation();
  const hasSupport = useSupportNumber() !== null;
  const [openSheetName, setOpenSheetName] = useState(null);
  const canCancel = trip.status === 'accepted';
  const closeSheet = () => setOpenSheetName(null);
  if (!hasSupport && !canCancel) return null;

  function contactSupport() {
    closeSheet();
    openTripSupport(trip);
  }

  return (
    <>
      <TextButton
        label={t('trip:problem')}
        color={colors.foreground.secondary}
        onPress={canCancel ? () => setOpenSheetName('choices') : contactSupport}
        className="-mb-3 -mt-1"
      />
      {canCancel && openSheetName === 'choices' && (
        <ModalSheet
          title={t('trip:problem')}
          onClose={closeSheet}
          footer={<Button label={t('common:back')} variant="outline" onPress={closeSheet} />}
        >
          <ListCard>
            {hasSupport && (
              <ListRow
                icon={Headset}
                title={t('driver:tripProblem.support')}
                subtitle={t('driver:tripProblem.supportHint', {
                  referenceNumber: trip.referenceNumber,
                })}
                onPress={contactSupport}
              />
            )}
            <ListRow
              icon={CircleX}
              tone="danger"
              title={t('driver:tripProblem.cancel')}
              subtitle={t('driver:tripProblem.cancelHint')}
              onPress={() => setOpenSheetName('cancel')}
            />
          </ListCard>
        </ModalSheet>
      )}
      {canCancel && openSheetName === 'cancel' && (
        <CancelTripSheet trip={trip} onClose={closeSheet} />
      )}
    </>
  );
}
