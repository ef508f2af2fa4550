// For each category, the OpenStreetMap tag values that select it. The first match wins.
const TAG_VALUES_BY_CATEGORY = {
  area: {
    place: ['city', 'town', 'village', 'hamlet', 'suburb', 'quarter', 'neighbourhood', 'locality'],
    landuse: ['residential'],
  },
  // Routable roads are not places, so `residential` selects only gated streets.
  street: { highway: ['pedestrian', 'residential'] },
  mosque: { building: ['mosque'] },
  church: { building: ['church', 'cathedral', 'chapel'], amenity: ['monastery'] },
  hospital: { amenity: ['hospital', 'clinic', 'doctors', 'dentist'], building: ['hospital'] },
  pharmacy: { amenity: ['pharmacy'], shop: ['chemist'] },
  education: {
    amenity: ['school', 'kindergarten', 'college', 'university'],
    building: ['school', 'college', 'university'],
  },
  station: {
    railway: ['station', 'halt', 'tram_stop'],
    amenity: ['bus_station', 'ferry_terminal', 'taxi'],
    highway: ['bus_stop'],
    public_transport: ['station'],
  },
  fuel: { amenity: ['fuel'] },
  hotel: { tourism: ['hotel', 'hostel', 'motel', 'guest_house'], building: ['hotel'] },
  restaurant: { amenity: ['restaurant', 'fast_food', 'cafe', 'food_court', 'ice_cream'] },
  park: { leisure: ['park', 'garden'], tourism: ['zoo', 'theme_park'] },
  government: {
    amenity: ['police', 'post_office', 'courthouse', 'townhall', 'fire_station', 'embassy'],
    office: ['government', 'diplomatic'],
  },
  market: { amenity: ['marketplace'] },
  landmark: {
    place: ['square'],
    railway: ['level_crossing', 'tram_level_crossing'],
    natural: ['beach'],
    landuse: ['cemetery', 'industrial', 'commercial', 'retail'],
  },
};

// Any value of these keys makes an otherwise unclassified named feature a landmark.
const LANDMARK_KEYS = [
  'amenity',
  'tourism',
  'leisure',
  'historic',
  'office',
  'man_made',
  'building',
];

// Most places of worship in Egyptian data have no `religion` tag.
const CHURCH_NAME = /كنيس[ةه]|كاتدرائي[ةه]|^دير |church|cathedral/i;
const MOSQUE_NAME = /مسجد|جامع|زاوي[ةه]|mosque|masjid/i;

export const PLACE_CATEGORIES = Object.keys(TAG_VALUES_BY_CATEGORY);

/** Returns the category of a named OpenStreetMap feature, or undefined when it is not a place. */
export function findPlaceCategory(tags, name) {
  const taggedCategory = PLACE_CATEGORIES.find((category) =>
    Object.entries(TAG_VALUES_BY_CATEGORY[category]).some(([key, values]) =>
      values.includes(tags[key]),
    ),
  );
  if (taggedCategory) return taggedCategory;
  if (tags.amenity === 'place_of_worship') return findWorshipCategory(tags, name);
  if (tags.shop) return 'market';
  return LANDMARK_KEYS.some((key) => tags[key]) ? 'landmark' : undefined;
}

/** Returns `water`, `park` or undefined for the tags of a closed way. */
export function findAreaKind(tags) {
  if (tags.natural === 'water' || tags.waterway === 'riverbank') return 'water';
  return TAG_VALUES_BY_CATEGORY.park.leisure.includes(tags.leisure) ? 'park' : undefined;
}

function findWorshipCategory({ religion }, name) {
  if (religion === 'muslim') return 'mosque';
  if (religion === 'christian' || CHURCH_NAME.test(name)) return 'church';
  return MOSQUE_NAME.test(name) ? 'mosque' : 'landmark';
}
