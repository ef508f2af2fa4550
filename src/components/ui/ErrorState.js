import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../services/errorService';
import { useIsOnline } from '../../store/connectionStore';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** `title` says what failed to load; the message below it says why. */
export function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? TriangleAlert : WifiOff}
      tone="danger"
      title={title}
      message={isOnline ? getErrorMessage(error) : t('common:connection.loadsWhenOnline')}
    >
      <Button label={t('common:retry')} icon={RotateCcw} variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}
