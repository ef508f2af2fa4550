import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { convertToPermissionStatus } from './permissionStatus';
import { deletePhotos, storePhoto } from './photoFiles';

/**
 * Fills its parent, whose width over height is `aspectRatio`. After `onReady`,
 * `ref.current.capturePhoto()` resolves to a Photo of what the viewfinder shows.
 */
function Viewfinder({ ref, facing, aspectRatio, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { uri } = await cameraRef.current.takePictureAsync();
      return storePhoto(uri, aspectRatio);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}

export const camera = {
  Viewfinder,
  deletePhotos,
  async getPermission() {
    return convertToPermissionStatus(await Camera.getCameraPermissionsAsync());
  },
  async requestPermission() {
    return convertToPermissionStatus(await Camera.requestCameraPermissionsAsync());
  },
};
