import { bounds, DomUtil, point } from 'leaflet';
import { drawMap } from './drawMap';

// The canvas extends this far past each edge of the map, so most drag frames need no redraw.
const OVERSCAN = point(160, 160);

function isSameContent(first, second) {
  const serializeLayout = ({ pins, padding }) => JSON.stringify([pins, padding]);
  return first.route === second.route && serializeLayout(first) === serializeLayout(second);
}

/**
 * Adds one canvas to a Leaflet map and keeps it drawn. Leaflet's own vector layers project every
 * street again on each mount and zoom, and cannot draw text. The map fires `drawend` after each draw.
 *
 * @param {import('leaflet').Map} map
 * @param {(isSettled: boolean) => void} onSettledChange Settled means drawn and not moving.
 */
export function createMapCanvas(map, onSettledChange) {
  const canvas = DomUtil.create('canvas', 'fake-map-canvas', map.getPane('overlayPane'));
  let content = null;
  let drawnView = null;
  let frameId = null;
  let isMoving = false;

  function drawCanvas() {
    frameId = null;
    const zoom = map.getZoom();
    const scale = 2 ** zoom;
    const min = map.getPixelBounds().min.subtract(OVERSCAN);
    const max = map.getPixelBounds().max.add(OVERSCAN);
    const size = max.subtract(min);
    canvas.width = size.x * window.devicePixelRatio;
    canvas.height = size.y * window.devicePixelRatio;
    canvas.style.width = `${size.x}px`;

    const context = canvas.getContext('2d');
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    const viewport = {
      zoom,
      bounds: bounds(min.divideBy(scale), max.divideBy(scale)),
      paddedBox: bounds(
        OVERSCAN.add([0, content.padding.top]),
        size.subtract(OVERSCAN).subtract([0, content.padding.bottom]),
      ),
      convertToPixel: ({ x, y }) => point(x * scale - min.x, y * scale - min.y),
    };
    drawMap(context, viewport, content);

    drawnView = viewport;
    positionCanvas();
    map.fire('drawend');
    onSettledChange(!isMoving);
  }

  function getDrawnPixelBounds() {
    const scale = 2 ** map.getZoom();
    return bounds(drawnView.bounds.min.multiplyBy(scale), drawnView.bounds.max.multiplyBy(scale));
  }

  function positionCanvas() {
    const offset = getDrawnPixelBounds().min.subtract(map.getPixelOrigin());
    DomUtil.setTransform(canvas, offset, map.getZoomScale(map.getZoom(), drawnView.zoom));
  }

  function scheduleDraw() {
    onSettledChange(false);
    if (content) frameId ??= requestAnimationFrame(drawCanvas);
  }

  map.on({
    movestart() {
      isMoving = true;
      onSettledChange(false);
    },
    move() {
      if (!drawnView) return;
      positionCanvas();
      if (!getDrawnPixelBounds().contains(map.getPixelBounds())) scheduleDraw();
    },
    moveend() {
      isMoving = false;
      scheduleDraw();
    },
    unload() {
      cancelAnimationFrame(frameId);
    },
  });

  return {
    setContent(nextContent) {
      if (content && isSameContent(content, nextContent)) return;
      content = nextContent;
      scheduleDraw();
    },
  };
}
