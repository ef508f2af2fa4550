import { bounds, CRS, latLng } from 'leaflet';
import { API_URL } from '../../src/constants/environment';
import { getRoadStyle, LANDMARK_COLORS } from './mapStyle';

const LANDMARK_CATEGORIES = Object.keys(LANDMARK_COLORS);

let mapDataPromise = null;

async function fetchFeatures(layerName) {
  const response = await fetch(`${API_URL}/dev/map/${layerName}.geojson`);
  if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);
  return (await response.json()).features;
}

/** Projects to Web Mercator pixels at zoom 0, so that drawing at any zoom is a multiplication. */
export function projectCoordinate([lng, lat]) {
  return CRS.EPSG3857.latLngToPoint(latLng(lat, lng), 0);
}

function projectPath(coordinates) {
  return coordinates.map(projectCoordinate);
}

async function fetchMapData() {
  const [roads, places, areas] = await Promise.all(['roads', 'places', 'areas'].map(fetchFeatures));
  const selectPlaces = (category) =>
    places
      .filter(({ properties }) => properties.category === category)
      .map(({ properties, geometry }) => ({
        ...properties,
        point: projectCoordinate(geometry.coordinates),
      }));

  return {
    roads: roads.map(({ properties, geometry }) => {
      const points = projectPath(geometry.coordinates);
      return {
        name: properties.name,
        style: getRoadStyle(properties.highway),
        points,
        bounds: bounds(points),
      };
    }),
    areas: areas.map(({ properties, geometry }) => {
      const rings = geometry.coordinates.map(projectPath);
      return { ...properties, rings, bounds: bounds(rings[0]) };
    }),
    districts: selectPlaces('area'),
    landmarks: LANDMARK_CATEGORIES.flatMap(selectPlaces),
  };
}

/** Resolves to the projected map. It is fetched once per page, or again after a failure. */
export function loadMapData() {
  mapDataPromise ??= fetchMapData().catch((error) => {
    mapDataPromise = null;
    throw error;
  });
  return mapDataPromise;
}
