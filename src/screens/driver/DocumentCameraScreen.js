import { useState } from 'react';
import { Screen } from '../../components/ui/Screen';
import { CameraUnavailable } from '../../components/verification/CameraUnavailable';
import { PhotoCapture } from '../../components/verification/PhotoCapture';
import { PhotoPreview } from '../../components/verification/PhotoPreview';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { getDevice } from '../../services/deviceService';
import { showErrorToast } from '../../services/errorService';
import { setDocumentPhoto } from '../../store/verificationStore';

const openAppSettings = () => getDevice().links.openAppSettings().catch(showErrorToast);

export function DocumentCameraScreen({ route, navigation }) {
  const { documentKind } = route.params;
  const { permission, requestPermission } = useCameraPermission();
  const [photo, setPhoto] = useState(null);
  const [hasStartError, setHasStartError] = useState(false);

  function acceptPhoto() {
    setDocumentPhoto(documentKind, photo);
    navigation.popTo('Verification');
  }

  if (!permission) return <Screen background="inverse" />;
  if (permission !== 'granted') {
    return (
      <CameraUnavailable
        reason={permission}
        onAction={permission === 'blocked' ? openAppSettings : requestPermission}
      />
    );
  }
  if (hasStartError) {
    return <CameraUnavailable reason="startError" onAction={() => setHasStartError(false)} />;
  }
  if (photo) {
    return (
      <PhotoPreview
        documentKind={documentKind}
        photo={photo}
        onAccept={acceptPhoto}
        onRetake={() => setPhoto(null)}
      />
    );
  }
  return (
    <PhotoCapture
      documentKind={documentKind}
      onCapture={setPhoto}
      onStartError={() => setHasStartError(true)}
    />
  );
}
