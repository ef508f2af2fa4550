import { useTranslation } from 'react-i18next';
import { useUserQuery } from '../../hooks/useAdminQueries';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatDate } from '../../utils/dates';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { QueryContent } from '../ui/QueryContent';
import { ScreenContent } from '../ui/ScreenContent';
import { Skeleton, SkeletonRow } from '../ui/Skeleton';
import { DriverDetailRows } from './DriverDetailRows';
import { UserActions } from './UserActions';
import { UserProfileCard, UserProfileSkeleton } from './UserProfileCard';

function AccountSkeleton() {
  return (
    <Skeleton>
      <UserProfileSkeleton />
      <ListCard>
        <SkeletonRow />
        <SkeletonRow />
      </ListCard>
    </Skeleton>
  );
}

export function UserAccount({ userId }) {
  const { t } = useTranslation();
  const userQuery = useUserQuery(userId);
  const refreshControl = useRefreshControl(userQuery);

  return (
    <ScreenContent refreshControl={refreshControl}>
      <QueryContent
        query={userQuery}
        skeleton={<AccountSkeleton />}
        errorTitle={t('admin:user.errorTitle')}
      >
        {(user) => (
          <>
            <UserProfileCard user={user}>
              <DetailRow label={t('admin:user.createdAt')} value={formatDate(user.createdAt)} />
              {user.driverProfile && <DriverDetailRows driverProfile={user.driverProfile} />}
            </UserProfileCard>
            <UserActions user={user} />
          </>
        )}
      </QueryContent>
    </ScreenContent>
  );
}
