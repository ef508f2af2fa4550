import { handleTrackedPosition } from './driver/positionReportService';
import { acceptTripOffer, rejectTripOffer } from './driver/tripOfferService';
import { startServices } from './startupService';

/**
 * Call it at the top level of an entry point. The system can start the app for a position or an
 * alert action alone, with no screen mounted, so each handler starts the services first.
 *
 * @param {import('./deviceService').Device} device
 */
export function registerBackgroundHandlers(device) {
  device.location.setTrackingHandler(async (position) => {
    await startServices(device);
    await handleTrackedPosition(position);
  });

  device.notifications.setActionHandler(async (action, tripOffer) => {
    await startServices(device);
    if (action === 'accept') await acceptTripOffer(tripOffer);
    if (action === 'reject') await rejectTripOffer(tripOffer);
  });
}
