import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates';
import { formatRoleAndPhone } from '../../utils/formatters';
import { CallButton } from '../trip/CallButton';
import { PersonRow } from '../trip/PersonRow';
import { Card, Divider } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SkeletonBlock, SkeletonRow } from '../ui/Skeleton';

function RestrictionNotices({ user }) {
  const { t } = useTranslation();
  return (
    <>
      {user.blocked && (
        <Notice
          icon={Ban}
          tone="danger"
          message={t('admin:user.blockedNotice', { reason: user.blockedReason })}
        />
      )}
      {user.deletionDueAt !== null && (
        <Notice
          icon={UserRoundX}
          tone="danger"
          message={t('admin:user.deletionNotice', { date: formatDate(user.deletionDueAt) })}
        />
      )}
      {user.driverProfile?.verification === 'rejected' && (
        <Notice
          icon={CircleX}
          tone="warning"
          message={t('admin:user.rejectedNotice', { reason: user.driverProfile.rejectReason })}
        />
      )}
    </>
  );
}

/** A user's identity, call button and restrictions. `children` are its detail rows. */
export function UserProfileCard({ user, children }) {
  const { t } = useTranslation();
  const name = user.name ?? t('admin:users.unnamed');
  return (
    <Card>
      <PersonRow
        name={name}
        avatarSize="medium"
        numberOfLines={0}
        isVerified={user.driverProfile?.verification === 'approved'}
        subtitle={formatRoleAndPhone(user)}
        trailing={<CallButton person={{ name, phone: user.phone }} />}
      />
      <RestrictionNotices user={user} />
      <Divider />
      {children}
    </Card>
  );
}

export function UserProfileSkeleton() {
  return (
    <Card>
      <SkeletonRow />
      <Divider />
      <SkeletonBlock className="my-1 h-3.5" />
      <SkeletonBlock className="my-1 h-3.5 w-3/4" />
    </Card>
  );
}
