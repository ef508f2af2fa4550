import { useMemo } from 'react';
import { Image } from 'react-native';
import { drawCameraScene } from './drawCameraScene';
import { fakeCamera, FakeViewfinder } from './fakeCamera';

const JPEG_TYPE = 'image/jpeg';

async function createJpegPhoto(facing) {
  const blob = await new Promise((resolve) => drawCameraScene(facing).toBlob(resolve, JPEG_TYPE));
  return { uri: URL.createObjectURL(blob), formPart: blob };
}

function PreviewViewfinder({ facing, ...viewfinderProps }) {
  const uri = useMemo(() => drawCameraScene(facing).toDataURL(JPEG_TYPE), [facing]);
  return (
    <FakeViewfinder facing={facing} createPhoto={createJpegPhoto} {...viewfinderProps}>
      <Image source={{ uri }} style={{ flex: 1 }} />
    </FakeViewfinder>
  );
}

/** The fake camera with a drawn scene, which it captures as a real JPEG. */
export const previewCamera = { ...fakeCamera, Viewfinder: PreviewViewfinder };
