import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { Button } from '../ui/Button';
import { CameraLayout } from './CameraLayout';

export function PhotoPreview({ documentKind, photo, onAccept, onRetake }) {
  const { t } = useTranslation();
  useBackHandler(onRetake);
  return (
    <CameraLayout
      documentKind={documentKind}
      instruction={t(`verification:documents.${documentKind}.previewQuestion`)}
      controls={
        <>
          <Button label={t('verification:camera.accept')} onPress={onAccept} className="grow" />
          <Button
            label={t('verification:retake')}
            variant="outline"
            onPress={onRetake}
            className="grow"
          />
        </>
      }
    >
      {(frameSize) => (
        <Image
          aria-label={t(`verification:documents.${documentKind}.title`)}
          source={{ uri: photo.uri }}
          style={frameSize}
        />
      )}
    </CameraLayout>
  );
}
