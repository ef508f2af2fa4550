import { useMutation } from '@tanstack/react-query';
import Handshake from 'lucide-react-native/icons/handshake';
import Headset from 'lucide-react-native/icons/headset';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { SupportChannelCard } from '../../components/account/SupportChannelCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { refreshConfig } from '../../services/sessionService';
import { useConfig } from '../../store/configStore';

function NoSupportChannels() {
  const { t } = useTranslation();
  const refresh = useMutation({ mutationFn: refreshConfig });
  return (
    <ScreenContent className="">
      <EmptyState
        icon={Headset}
        title={t('account:support.emptyTitle')}
        message={t('account:support.emptyMessage')}
      >
        <Button
          label={t('common:retry')}
          variant="outline"
          isLoading={refresh.isPending}
          onPress={refresh.mutate}
        />
      </EmptyState>
    </ScreenContent>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  const config = useConfig();
  const channels = [
    { name: 'technical', icon: Headset, phone: config?.supportNumber },
    { name: 'contracting', icon: Handshake, phone: config?.contractingNumber },
  ].filter((channel) => channel.phone);

  return (
    <Screen title={t('account:menu.support')}>
      {channels.length === 0 ? (
        <NoSupportChannels />
      ) : (
        <ScreenContent>
          {channels.map((channel) => (
            <SupportChannelCard key={channel.name} channel={channel} />
          ))}
          <Notice icon={Info} message={t('account:support.notice')} />
        </ScreenContent>
      )}
    </Screen>
  );
}
