import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import IdCard from 'lucide-react-native/icons/id-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import {
  useBlockCommands,
  useDeletionCommands,
  useVerificationCommands,
} from '../../hooks/useUserCommands';
import { ActionRow } from '../ui/ActionRow';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ReasonPrompt } from './ReasonPrompt';

function CommandRow({ command, ...rowProps }) {
  return (
    <ActionRow
      onPress={command.run}
      isLoading={command.isPending}
      hasChevron={false}
      {...rowProps}
    />
  );
}

function ReasonCommandRow({ kind, command, ...rowProps }) {
  return (
    <ReasonPrompt kind={kind} command={command}>
      {(openPrompt) => (
        <CommandRow command={command} tone="danger" onPress={openPrompt} {...rowProps} />
      )}
    </ReasonPrompt>
  );
}

function VerificationActions({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { withdrawCommand } = useVerificationCommands(user);
  return (
    <ListCard>
      <ListRow
        icon={IdCard}
        title={t('admin:user.documents')}
        onPress={() => navigation.navigate('DriverReview', { userId: user.id })}
      />
      {user.driverProfile.verification === 'approved' && (
        <ReasonCommandRow
          kind="withdraw"
          command={withdrawCommand}
          icon={ShieldOff}
          title={t('admin:withdraw.action')}
        />
      )}
    </ListCard>
  );
}

function RestrictionActions({ user }) {
  const { t } = useTranslation();
  const { blockCommand, unblockCommand } = useBlockCommands(user);
  const { recordCommand, dismissCommand } = useDeletionCommands(user);
  return (
    <ListCard>
      {user.blocked ? (
        <CommandRow
          command={unblockCommand}
          icon={LockOpen}
          tone="success"
          title={t('admin:unblock.action')}
        />
      ) : (
        <ReasonCommandRow
          kind="block"
          command={blockCommand}
          icon={Ban}
          title={t('admin:block.action')}
        />
      )}
      {user.deletionRequestedAt ? (
        <CommandRow
          command={dismissCommand}
          icon={Undo2}
          title={t('admin:dismissDeletion.action')}
        />
      ) : (
        <CommandRow
          command={recordCommand}
          icon={UserRoundX}
          tone="danger"
          title={t('admin:recordDeletion.action')}
        />
      )}
    </ListCard>
  );
}

export function UserActions({ user }) {
  const { t } = useTranslation();
  if (user.role === 'admin') {
    return <Notice icon={ShieldCheck} message={t('admin:user.adminNotice')} />;
  }
  return (
    <>
      {Boolean(user.driverProfile?.submittedAt) && <VerificationActions user={user} />}
      <RestrictionActions user={user} />
    </>
  );
}
