import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';
import driverImage from '../../assets/source/markers/driver.svg';
import dropoffImage from '../../assets/source/markers/dropoff.svg';
import pickupImage from '../../assets/source/markers/pickup.svg';
import { DRIVER_HALO_COLOR, DRIVER_HALO_RADII_METERS, MARKERS } from '../../src/constants/map';
import { useAnimatedPosition } from '../../src/hooks/useAnimatedPosition';

// Metro gives the browser only a PNG's 1x variant, which blurs on a high-density screen.
const VECTOR_IMAGES = { driver: driverImage, dropoff: dropoffImage, pickup: pickupImage };
// The preview's halo keeps the size that it has at street zoom.
const HALO_METERS_PER_PIXEL = 2;
const PIN_Z_INDEX_OFFSET = 1000;

/** Adds a Leaflet marker to `map`, and returns it with the element that holds its content. */
function useLeafletMarker(map, kind, { lat, lng }) {
  const [{ marker, element }] = useState(() => {
    const { width, height, anchor } = MARKERS[kind];
    const html = document.createElement('div');
    const icon = divIcon({
      html,
      iconSize: [width, height],
      iconAnchor: [width * anchor.x, height * anchor.y],
    });
    const zIndexOffset = kind === 'driver' ? 0 : PIN_Z_INDEX_OFFSET;
    return {
      marker: createMarker([lat, lng], { icon, zIndexOffset, keyboard: false }),
      element: html,
    };
  });

  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  return { marker, element };
}

function MarkerImage({ kind, heading = 0, testID }) {
  const { width, height } = MARKERS[kind];
  return (
    <Image
      testID={testID}
      source={VECTOR_IMAGES[kind]}
      style={{ width, height, transform: [{ rotate: `${heading}deg` }] }}
    />
  );
}

export function FakePinMarker({ map, kind, point, onMove }) {
  const { marker, element } = useLeafletMarker(map, kind, point);
  const isDraggable = Boolean(onMove);

  const handleDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLatLng();
    onMove(kind, { lat, lng });
  });

  useEffect(() => {
    if (!isDraggable) return undefined;
    const { dragging } = marker;
    dragging.enable();
    marker.on('dragend', () => handleDragEnd());
    return () => {
      marker.off('dragend');
      dragging.disable();
    };
  }, [map, marker, isDraggable]);

  return createPortal(<MarkerImage kind={kind} testID={`${kind}-pin`} />, element);
}

export function FakeDriverMarker({ map, driver, hasHalo }) {
  const position = useAnimatedPosition(driver);
  const { element } = useLeafletMarker(map, 'driver', position);

  return createPortal(
    <>
      {hasHalo &&
        DRIVER_HALO_RADII_METERS.map((radius) => (
          <div
            key={radius}
            className="fake-map-halo"
            style={{ width: (2 * radius) / HALO_METERS_PER_PIXEL, background: DRIVER_HALO_COLOR }}
          />
        ))}
      <MarkerImage kind="driver" heading={position.heading} testID="driver-marker" />
    </>,
    element,
  );
}
