import { FIT_MARGIN, STREET_ZOOM } from '../constants/map';
import { calculateFitCamera } from './mapBounds';

const LAYOUT = { width: 390, height: 844, padding: { top: 100, bottom: 344 } };
const PADDED_CENTER = { x: 195, y: 300 };
const ORIGIN = { lat: 31.2, lng: 29.9 };
const EAST_POINT = { lat: 31.2, lng: 29.95 };
const NORTH_POINT = { lat: 31.25, lng: 29.9 };

/** Returns the screen position of `point` by the exact Web Mercator projection. */
function projectToScreen(point, { center, zoom }) {
  const worldSize = 256 * 2 ** zoom;
  const projectLat = (lat) => Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return {
    x: PADDED_CENTER.x + ((point.lng - center.lng) / 360) * worldSize,
    y: PADDED_CENTER.y - (projectLat(point.lat) - projectLat(center.lat)) * worldSize,
  };
}

describe('calculateFitCamera', () => {
  it('fits an east-west trip between the side margins', () => {
    const camera = calculateFitCamera([EAST_POINT, ORIGIN], LAYOUT);

    expect(projectToScreen(ORIGIN, camera).x).toBeCloseTo(FIT_MARGIN.side);
    expect(projectToScreen(EAST_POINT, camera).x).toBeCloseTo(LAYOUT.width - FIT_MARGIN.side);
  });

  it('fits a north-south trip between the top and bottom padding', () => {
    const camera = calculateFitCamera([ORIGIN, NORTH_POINT], LAYOUT);

    expect(projectToScreen(NORTH_POINT, camera).y).toBeCloseTo(100 + FIT_MARGIN.top, 0);
    expect(projectToScreen(ORIGIN, camera).y).toBeCloseTo(500 - FIT_MARGIN.bottom, 0);
  });

  it('limits the zoom for coincident points', () => {
    expect(calculateFitCamera([ORIGIN, ORIGIN], LAYOUT).zoom).toBe(STREET_ZOOM);
  });

  it('returns a positive zoom when the padding covers the map', () => {
    const { zoom } = calculateFitCamera([ORIGIN, NORTH_POINT], { ...LAYOUT, height: 400 });

    expect(zoom).toBeGreaterThan(0);
  });
});
