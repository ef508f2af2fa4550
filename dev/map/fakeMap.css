/* Replaces leaflet.css, whose url() images Metro cannot bundle and this map does not use. */

.leaflet-container {
  /* Keeps the markers' z-index values below the app's overlays. */
  isolation: isolate;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-dragging .leaflet-container {
  cursor: grabbing;
}

.leaflet-pane,
.leaflet-marker-icon,
.fake-map-canvas {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.leaflet-marker-draggable {
  cursor: move;
}

.fake-map-halo {
  position: absolute;
  top: 50%;
  left: 50%;
  aspect-ratio: 1;
  border-radius: 50%;
  translate: -50% -50%;
  pointer-events: none;
}
