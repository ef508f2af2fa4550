import { colors } from '../constants/tokens';

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Google Maps style rules. Landmark labels stay visible because people navigate by them. */
export const MAP_STYLE = [
  createColorRule('all', 'geometry', colors.map.land),
  createColorRule('all', 'labels.text.fill', colors.map.label),
  createColorRule('all', 'labels.text.stroke', colors.white),
  createColorRule('road', 'geometry.fill', colors.map.road),
  createColorRule('road', 'geometry.stroke', colors.map.roadCasing),
  createColorRule('poi.park', 'geometry', colors.map.park),
  createColorRule('poi.sports_complex', 'geometry', colors.map.park),
  createColorRule('water', 'geometry', colors.map.water),
  // Saturated landmark icons would look like the trip's pins.
  {
    featureType: 'poi',
    elementType: 'labels.icon',
    stylers: [{ saturation: -70 }, { lightness: 20 }],
  },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];
