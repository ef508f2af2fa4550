import { ROUTE_CASING_WIDTH, ROUTE_WIDTH, STREET_ZOOM } from '../../src/constants/map';
import { colors } from '../../src/constants/tokens';
import { drawLabels } from './drawLabels';
import { projectCoordinate } from './mapData';
import { calculateRoadWidth, ROAD_STYLES } from './mapStyle';

const ROAD_CASING_WIDTH = 1.6;
const DASH_PATTERN = [7, 11];
// In pixels at STREET_ZOOM: about 160 m.
const LAND_BAND_WIDTH = 80;

/**
 * @typedef {object} Viewport The part of the map that the canvas covers.
 * @property {number} zoom
 * @property {import('leaflet').Bounds} bounds In the projection of `projectCoordinate`.
 * @property {import('leaflet').Bounds} paddedBox The canvas pixels that are on screen and uncovered.
 * @property {(point: import('leaflet').Point) => import('leaflet').Point} convertToPixel
 */

function createPath(lines, viewport) {
  const path = new Path2D();
  for (const line of lines) {
    const [start, ...rest] = line.map(viewport.convertToPixel);
    path.moveTo(start.x, start.y);
    for (const { x, y } of rest) path.lineTo(x, y);
  }
  return path;
}

function strokePaths(context, paths, strokeStyle, lineWidth) {
  Object.assign(context, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' });
  for (const path of paths) context.stroke(path);
}

function drawArea(context, viewport, area, roads) {
  const path = createPath(area.rings, viewport);
  context.fillStyle = colors.map[area.kind];
  context.fill(path, 'evenodd');
  if (!area.isApproximate) return;

  const roadPaths = roads.map((road) => createPath([road.points], viewport));
  strokePaths(
    context,
    roadPaths,
    colors.map.land,
    LAND_BAND_WIDTH * 2 ** (viewport.zoom - STREET_ZOOM),
  );
}

function drawRoads(context, viewport, roads) {
  const groups = ROAD_STYLES.filter((style) => viewport.zoom >= style.minZoom).map((style) => ({
    hasCasing: style.hasCasing,
    width: calculateRoadWidth(style, viewport.zoom),
    paths: roads
      .filter((road) => road.style === style)
      .map((road) => createPath([road.points], viewport)),
  }));
  for (const { paths, width } of groups.filter((group) => group.hasCasing)) {
    strokePaths(context, paths, colors.map.roadCasing, width + ROAD_CASING_WIDTH);
  }
  for (const { paths, width } of groups) strokePaths(context, paths, colors.map.road, width);
}

function drawRoute(context, viewport, points, isApproximate) {
  const paths = [createPath([points], viewport)];
  strokePaths(context, paths, colors.white, ROUTE_CASING_WIDTH);
  context.setLineDash(isApproximate ? DASH_PATTERN : []);
  strokePaths(context, paths, colors.route, ROUTE_WIDTH);
  context.setLineDash([]);
}

function projectPoint({ lat, lng }) {
  return projectCoordinate([lng, lat]);
}

/**
 * Draws the areas, streets, route and labels. `pins` are not drawn here, but labels avoid them.
 *
 * @param {CanvasRenderingContext2D} context
 * @param {Viewport} viewport
 */
export function drawMap(context, viewport, { mapData, route, pins }) {
  const isVisible = (feature) => viewport.bounds.intersects(feature.bounds);
  const roads = mapData.roads.filter(isVisible);
  const routePoints = route?.coordinates.map(projectPoint) ?? [];

  for (const area of mapData.areas.filter(isVisible)) drawArea(context, viewport, area, roads);
  drawRoads(context, viewport, roads);
  if (route) drawRoute(context, viewport, routePoints, route.isApproximate);
  drawLabels(context, viewport, {
    ...mapData,
    roads,
    routePoints,
    pinPoints: pins.map(projectPoint),
  });
}
