import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** The error state of one part of a screen. */
export function RetryNotice({ icon = TriangleAlert, tone = 'danger', message, onRetry }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={icon}
      tone={tone}
      message={message}
      actionLabel={t('common:retry')}
      onAction={onRetry}
    />
  );
}
