import { map as createLeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { colors } from '../../src/constants/tokens';
import { createCamera } from './createCamera';
import { createMapCanvas } from './createMapCanvas';
import { loadLabelFonts } from './drawLabels';
import { FakeDriverMarker, FakePinMarker } from './FakeMarkers';
import { loadMapData } from './mapData';
import './fakeMap.css';

const LEAFLET_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  doubleClickZoom: false,
  boxZoom: false,
  keyboard: false,
  trackResize: false,
  zoomAnimation: false,
  zoomSnap: 0,
  minZoom: 8,
  maxZoom: 18.5,
};
const RETRY_DELAY_MS = 2000;

function convertToPoint({ lat, lng }) {
  return { lat, lng };
}

function useMapData() {
  const [mapData, setMapData] = useState(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    async function loadMap() {
      try {
        await loadLabelFonts();
        setMapData(await loadMapData());
      } catch (error) {
        console.warn(`Cannot load the preview map; retrying in ${RETRY_DELAY_MS} ms`, error);
        setFailureCount(failureCount + 1);
      }
    }
    const timerId = setTimeout(loadMap, failureCount > 0 ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timerId);
  }, [failureCount]);

  return mapData;
}

/**
 * The browser's map view. Its container has `data-ready="true"` while the streets are drawn and
 * the camera is at rest.
 *
 * @param {import('../../src/components/map/TripMap').MapViewProps} props
 */
export function FakeMapView({
  ref,
  initialCenter,
  padding,
  pickup,
  dropoff,
  driver,
  hasDriverHalo,
  route,
  isInteractive,
  onPress,
  onPinMove,
  onUserPan,
  onCenterChange,
  onReady,
  accessibilityLabel,
}) {
  const containerRef = useRef(null);
  const [{ map, camera, canvas }, setInstance] = useState({});
  const mapData = useMapData();

  const getInitialCenter = useEffectEvent(() => initialCenter);
  const handleReady = useEffectEvent(() => onReady?.());
  const handleClick = useEffectEvent((event) => onPress?.(convertToPoint(event.latlng)));
  const handleGestureStart = useEffectEvent(() => onUserPan?.());
  const handleCenterChange = useEffectEvent((event) =>
    onCenterChange?.(convertToPoint(event.center)),
  );

  useEffect(() => {
    const container = containerRef.current;
    const leafletMap = createLeafletMap(container, LEAFLET_OPTIONS);
    setInstance({
      map: leafletMap,
      camera: createCamera(leafletMap, getInitialCenter()),
      canvas: createMapCanvas(leafletMap, (isSettled) =>
        container.setAttribute('data-ready', isSettled),
      ),
    });
    leafletMap.on({
      click: (event) => handleClick(event),
      gesturestart: () => handleGestureStart(),
      centerchange: (event) => handleCenterChange(event),
    });
    const resizeObserver = new ResizeObserver(() => leafletMap.invalidateSize());
    resizeObserver.observe(container);
    handleReady();

    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, []);

  useEffect(() => {
    camera?.setPadding({ top: padding.top, bottom: padding.bottom });
  }, [camera, padding.top, padding.bottom]);

  useEffect(() => {
    if (!mapData) return;
    canvas?.setContent({ mapData, route, padding, pins: [pickup, dropoff].filter(Boolean) });
  }, [canvas, mapData, route, padding, pickup, dropoff]);

  useImperativeHandle(ref, () => camera, [camera]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      role="group"
      aria-label={accessibilityLabel}
      dir="ltr"
      style={{
        position: 'absolute',
        inset: 0,
        background: colors.map.land,
        pointerEvents: isInteractive ? undefined : 'none',
      }}
    >
      {map && driver && <FakeDriverMarker map={map} driver={driver} hasHalo={hasDriverHalo} />}
      {map && pickup && <FakePinMarker map={map} kind="pickup" point={pickup} onMove={onPinMove} />}
      {map && dropoff && (
        <FakePinMarker map={map} kind="dropoff" point={dropoff} onMove={onPinMove} />
      )}
    </div>
  );
}
