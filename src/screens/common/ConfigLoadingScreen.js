import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorState } from '../../components/ui/ErrorState';
import { Illustration } from '../../components/ui/Illustration';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { colors } from '../../constants/tokens';
import { refreshConfig } from '../../services/sessionService';

/** Shown to a session that has no stored configuration, as after a reinstall on iOS. */
export function ConfigLoadingScreen() {
  const { t } = useTranslation();
  const { error, refetch } = useQuery({ queryKey: ['config'], queryFn: refreshConfig });

  return (
    <Screen background="white">
      <ScreenContent className="justify-center gap-6">
        {error ? (
          <ErrorState title={t('common:launchFailed')} error={error} onRetry={refetch} />
        ) : (
          <>
            <Illustration />
            <ActivityIndicator
              aria-label={t('common:loading')}
              size="large"
              color={colors.primary.DEFAULT}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
