import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';

/** @param {{ reason: 'denied' | 'blocked' | 'startError', onAction: () => void }} props */
export function CameraUnavailable({ reason, onAction }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('verification:camera.title')}
      footer={
        <Button label={t(`verification:camera.unavailable.${reason}.action`)} onPress={onAction} />
      }
    >
      <ScreenContent className="">
        <EmptyState
          icon={CameraOff}
          title={t(`verification:camera.unavailable.${reason}.title`)}
          message={t(`verification:camera.unavailable.${reason}.message`)}
        />
      </ScreenContent>
    </Screen>
  );
}
