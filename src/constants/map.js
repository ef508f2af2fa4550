import driverImage from '../../assets/markers/driver.png';
import dropoffImage from '../../assets/markers/dropoff.png';
import pickupImage from '../../assets/markers/pickup.png';

export const STREET_ZOOM = 16;
export const CAMERA_DURATION_MS = 400;

/** Space around fitted points, inside the map's padding. `top` fits the height of a pin. */
export const FIT_MARGIN = { top: 56, bottom: 32, side: 48 };

export const ROUTE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 9;

export const DRIVER_HALO_RADII_METERS = [170, 92];
export const DRIVER_HALO_COLOR = 'rgba(16, 185, 129, 0.15)';

const PIN_GEOMETRY = { width: 44, height: 64, anchor: { x: 0.5, y: 45 / 64 } };

/** `anchor` is the fraction of the image, from its top-left corner, that marks the coordinate. */
export const MARKERS = {
  pickup: { image: pickupImage, ...PIN_GEOMETRY },
  dropoff: { image: dropoffImage, ...PIN_GEOMETRY },
  driver: { image: driverImage, width: 40, height: 60, anchor: { x: 0.5, y: 0.5 } },
};
