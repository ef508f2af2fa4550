import { MARKERS, ROUTE_WIDTH } from '../../src/constants/map';
import { colors } from '../../src/constants/tokens';
import { createBox, createBoxAllocator, findStraightRuns, sampleLine } from './labelPlacement';
import { LANDMARK_COLORS } from './mapStyle';

const DISTRICT_FONT = '13px Cairo_600SemiBold';
const DETAIL_FONT = '11px Cairo_400Regular';
const TEXT_OUTLINE_WIDTH = 3;
const LINE_HEIGHT = 16;
const LABEL_GAP = 26;
const LANDMARK_MIN_ZOOM = 15;
const LANDMARK_DOT_RADIUS = 4.5;
const MAX_LABEL_WIDTH = 150;
const STREET_NAME_REPEAT_DISTANCE = 340;

export function loadLabelFonts() {
  return Promise.all([DISTRICT_FONT, DETAIL_FONT].map((font) => document.fonts.load(font)));
}

function drawText(context, text, center, angle = 0) {
  context.save();
  context.translate(center.x, center.y);
  context.rotate(angle);
  context.fillStyle = colors.map.label;
  context.strokeText(text, 0, 0);
  context.fillText(text, 0, 0);
  context.restore();
}

function drawDot(context, center, color) {
  context.beginPath();
  context.arc(center.x, center.y, LANDMARK_DOT_RADIUS, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.stroke();
  context.fill();
}

/** Returns the places whose name fits `offsetY` pixels below their position, and reserves it. */
function selectPlaceLabels({ context, viewport, reserveBoxes }, places, offsetY) {
  const labels = [];
  for (const place of places.filter(({ point }) => viewport.bounds.contains(point))) {
    const position = viewport.convertToPixel(place.point);
    const textCenter = position.add([0, offsetY]);
    const { width } = context.measureText(place.name);
    const box = createBox(textCenter, width + LABEL_GAP, LINE_HEIGHT + LABEL_GAP);
    if (width <= MAX_LABEL_WIDTH && reserveBoxes([box]))
      labels.push({ ...place, position, textCenter });
  }
  return labels;
}

function drawStreetNames({ context, viewport, reserveBoxes }, roads) {
  const labels = [];
  const isRepeated = (name, position) =>
    labels.some(
      (label) =>
        label.name === name && label.start.distanceTo(position) < STREET_NAME_REPEAT_DISTANCE,
    );
  const namedRoads = roads
    .filter(({ name, style }) => name && viewport.zoom >= style.minLabelZoom)
    .sort((a, b) => b.style.width - a.style.width);

  for (const { name, points } of namedRoads) {
    const samples = sampleLine(points.map(viewport.convertToPixel), viewport.paddedBox);
    for (const run of findStraightRuns(samples, context.measureText(name).width)) {
      const [start, end] = [run[0], run.at(-1)];
      if (isRepeated(name, start)) continue;
      if (!reserveBoxes(run.map((sample) => createBox(sample, LINE_HEIGHT, LINE_HEIGHT)))) continue;
      labels.push({ name, start });
      // Unlike atan2, atan never turns the text upside down.
      drawText(
        context,
        name,
        start.add(end).divideBy(2),
        Math.atan((end.y - start.y) / (end.x - start.x)),
      );
    }
  }
}

function createPinBox(tip) {
  const { width, height, anchor } = MARKERS.pickup;
  return createBox(tip.add([0, (0.5 - anchor.y) * height]), width, height);
}

/** Draws district, landmark and street names that overlap no other name, pin or the route. */
export function drawLabels(
  context,
  viewport,
  { districts, landmarks, roads, routePoints, pinPoints },
) {
  const { convertToPixel, paddedBox } = viewport;
  const reserveBoxes = createBoxAllocator(paddedBox, [
    ...pinPoints.map(convertToPixel).map(createPinBox),
    ...sampleLine(routePoints.map(convertToPixel), paddedBox).map((sample) =>
      createBox(sample, ROUTE_WIDTH, ROUTE_WIDTH),
    ),
  ]);
  const surface = { context, viewport, reserveBoxes };
  Object.assign(context, {
    direction: 'rtl',
    textAlign: 'center',
    textBaseline: 'middle',
    strokeStyle: colors.white,
    lineWidth: TEXT_OUTLINE_WIDTH,
  });

  context.font = DISTRICT_FONT;
  for (const { name, textCenter } of selectPlaceLabels(surface, districts, 0))
    drawText(context, name, textCenter);
  if (viewport.zoom < LANDMARK_MIN_ZOOM) return;

  context.font = DETAIL_FONT;
  for (const label of selectPlaceLabels(surface, landmarks, LINE_HEIGHT)) {
    drawDot(context, label.position, LANDMARK_COLORS[label.category]);
    drawText(context, label.name, label.textCenter);
  }
  drawStreetNames(surface, roads);
}
