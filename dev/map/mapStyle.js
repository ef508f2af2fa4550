import { STREET_ZOOM } from '../../src/constants/map';

// Less than the map's own factor of 2, which keeps streets visible when zoomed out.
const WIDTH_FACTOR_PER_ZOOM = 1.68;

// `width` is in pixels at STREET_ZOOM.
const SERVICE_ROAD = { width: 2.6, minZoom: 14.5, minLabelZoom: 18 };
const LOCAL_ROAD = { width: 4.2, minZoom: 12.3, minLabelZoom: 17 };
const TERTIARY_ROAD = { width: 8, minZoom: 10.5, minLabelZoom: 16, hasCasing: true };
const SECONDARY_ROAD = { width: 12, minZoom: 0, minLabelZoom: 15, hasCasing: true };
const PRIMARY_ROAD = { width: 14, minZoom: 0, minLabelZoom: 15, hasCasing: true };

/** In drawing order, from the bottom. */
export const ROAD_STYLES = [SERVICE_ROAD, LOCAL_ROAD, TERTIARY_ROAD, SECONDARY_ROAD, PRIMARY_ROAD];

const STYLE_BY_HIGHWAY = {
  trunk: PRIMARY_ROAD,
  primary: PRIMARY_ROAD,
  secondary: SECONDARY_ROAD,
  tertiary: TERTIARY_ROAD,
  trunk_link: TERTIARY_ROAD,
  primary_link: TERTIARY_ROAD,
  secondary_link: TERTIARY_ROAD,
  service: SERVICE_ROAD,
  track: SERVICE_ROAD,
};

/** By place category. Where two labels would overlap, the earlier category is drawn. */
export const LANDMARK_COLORS = {
  station: '#6C9BD8',
  market: '#D9A441',
  park: '#66B07C',
  hospital: '#E08585',
  mosque: '#62ADA5',
  church: '#62ADA5',
  education: '#94A0B2',
  government: '#94A0B2',
  landmark: '#A08FD0',
  hotel: '#A08FD0',
  fuel: '#6C9BD8',
  pharmacy: '#E08585',
  restaurant: '#D9A441',
};

export function getRoadStyle(highway) {
  return STYLE_BY_HIGHWAY[highway] ?? LOCAL_ROAD;
}

export function calculateRoadWidth(style, zoom) {
  return style.width * WIDTH_FACTOR_PER_ZOOM ** (zoom - STREET_ZOOM);
}
