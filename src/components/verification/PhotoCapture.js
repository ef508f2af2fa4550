import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CAMERA_OPTIONS_BY_DOCUMENT_KIND } from '../../constants/documents';
import { colors } from '../../constants/tokens';
import { getDevice } from '../../services/deviceService';
import { showToast } from '../../store/toastStore';
import { logError } from '../../utils/logError';
import { Touchable } from '../ui/Touchable';
import { CameraGuide } from './CameraGuide';
import { CameraLayout } from './CameraLayout';

function ShutterButton({ isBusy, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('verification:camera.shutter')}
      aria-busy={isBusy}
      disabled={isBusy}
      haptic="medium"
      onPress={onPress}
      className="h-20 w-20 rounded-full border-4 border-white p-1"
    >
      <View className="flex-1 items-center justify-center rounded-full bg-white">
        {isBusy && <ActivityIndicator color={colors.primary.DEFAULT} />}
      </View>
    </Touchable>
  );
}

export function PhotoCapture({ documentKind, onCapture, onStartError }) {
  const { t } = useTranslation();
  const { Viewfinder } = getDevice().camera;
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    mutationFn: () => viewfinderRef.current.capturePhoto(),
    onSuccess: (photo) => onCapture(photo),
    onError(error) {
      logError('capturePhoto', error);
      showToast(t('verification:camera.captureFailed'), 'error');
    },
  });

  return (
    <CameraLayout
      documentKind={documentKind}
      instruction={t(`verification:documents.${documentKind}.instruction`)}
      controls={<ShutterButton isBusy={!isReady || capture.isPending} onPress={capture.mutate} />}
    >
      {(frameSize) => (
        <>
          <Viewfinder
            ref={viewfinderRef}
            {...CAMERA_OPTIONS_BY_DOCUMENT_KIND[documentKind]}
            onReady={() => setIsReady(true)}
            onError={onStartError}
          />
          <CameraGuide documentKind={documentKind} {...frameSize} />
        </>
      )}
    </CameraLayout>
  );
}
