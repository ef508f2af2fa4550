import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SkeletonList } from '../../components/ui/Skeleton';
import { refreshConfig } from '../../services/sessionService';

/** Shown to a session that has no stored configuration, as after a reinstall on iOS. */
export function ConfigLoadingScreen() {
  const { t } = useTranslation();
  const { error, refetch } = useQuery({ queryKey: ['config'], queryFn: refreshConfig });

  return (
    <Screen background="white">
      <ScreenContent className="justify-end p-5">
        {error ? (
          <ErrorState title={t('common:launchFailed')} error={error} onRetry={refetch} />
        ) : (
          <SkeletonList count={3} />
        )}
      </ScreenContent>
    </Screen>
  );
}
