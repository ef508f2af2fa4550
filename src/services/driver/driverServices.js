import { startAvailabilityService } from './availabilityService';
import { startDriverTripService } from './driverTripService';
import { startNotificationService } from './notificationService';
import { startPositionReportService } from './positionReportService';
import { startTrackingService } from './trackingService';
import { startTripOfferService } from './tripOfferService';

/** These run for every role, and are idle unless a driver is signed in. */
export function startDriverServices() {
  startAvailabilityService();
  startDriverTripService();
  startNotificationService();
  startPositionReportService();
  startTrackingService();
  startTripOfferService();
}
