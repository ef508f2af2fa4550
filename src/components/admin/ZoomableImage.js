import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { IconButton } from '../ui/IconButton';

const MAX_SCALE = 4;
const ZOOM_STEP = 1.6;
const ROTATION_STEP_DEGREES = 90;

/** Fits the image into `viewport` after turning it by a multiple of 90 degrees. */
function RotatedImage({ uri, label, viewport, rotationDegrees }) {
  const areAxesSwapped = rotationDegrees % 180 !== 0;
  const size = areAxesSwapped ? { width: viewport.height, height: viewport.width } : viewport;
  return (
    <View className="items-center justify-center" style={viewport}>
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        style={{ ...size, transform: [{ rotate: `${rotationDegrees}deg` }] }}
      />
    </View>
  );
}

/** Fills its parent. Pinch, pan and double tap have buttons beside them, for use with one hand. */
export function ZoomableImage({ uri, label }) {
  const { t } = useTranslation();
  const zoomRef = useRef(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [rotationDegrees, setRotationDegrees] = useState(0);

  function measureViewport({ nativeEvent: { layout } }) {
    setViewport({ width: layout.width, height: layout.height });
  }

  function multiplyScale(factor) {
    zoomRef.current.zoom(zoomRef.current.getState().scale * factor);
  }

  function rotateImage() {
    zoomRef.current.reset();
    setRotationDegrees(rotationDegrees + ROTATION_STEP_DEGREES);
  }

  return (
    <>
      <View className="flex-1 overflow-hidden bg-inverse" onLayout={measureViewport}>
        <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE}>
          <RotatedImage
            uri={uri}
            label={label}
            viewport={viewport}
            rotationDegrees={rotationDegrees}
          />
        </ResumableZoom>
      </View>
      <View className="flex-row justify-center gap-4 py-3">
        <IconButton
          icon={ZoomIn}
          label={t('admin:documents.zoomIn')}
          onPress={() => multiplyScale(ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomOut}
          label={t('admin:documents.zoomOut')}
          onPress={() => multiplyScale(1 / ZOOM_STEP)}
        />
        <IconButton icon={RotateCw} label={t('admin:documents.rotate')} onPress={rotateImage} />
      </View>
    </>
  );
}
