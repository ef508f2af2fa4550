import { useTranslation } from 'react-i18next';
import { DocumentsCard } from '../../components/admin/DocumentsCard';
import { DriverDetailRows } from '../../components/admin/DriverDetailRows';
import { QueryScreen } from '../../components/admin/QueryScreen';
import { ReviewActions } from '../../components/admin/ReviewActions';
import { UserProfileCard, UserProfileSkeleton } from '../../components/admin/UserProfileCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useDocumentQuery, useUserQuery } from '../../hooks/useAdminQueries';

function DriverReview({ user, navigation }) {
  const { t } = useTranslation();
  const submission = { userId: user.id, submittedAt: user.driverProfile.submittedAt };
  const selfieQuery = useDocumentQuery({ ...submission, kind: 'selfie' });
  const idImageQuery = useDocumentQuery({ ...submission, kind: 'idImage' });

  function openViewer(kind) {
    navigation.navigate('DocumentViewer', { ...submission, kind, driverName: user.name });
  }

  return (
    <Screen
      title={t('admin:documents.title')}
      footer={
        <ReviewActions user={user} canApprove={selfieQuery.isSuccess && idImageQuery.isSuccess} />
      }
    >
      <ScreenContent>
        <UserProfileCard user={user}>
          <DriverDetailRows driverProfile={user.driverProfile} />
        </UserProfileCard>
        <DocumentsCard selfieQuery={selfieQuery} idImageQuery={idImageQuery} onOpen={openViewer} />
      </ScreenContent>
    </Screen>
  );
}

export function DriverReviewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const userQuery = useUserQuery(route.params.userId);
  return (
    <QueryScreen
      title={t('admin:documents.title')}
      query={userQuery}
      skeleton={
        <Skeleton>
          <UserProfileSkeleton />
          <SkeletonBlock className="h-60" />
        </Skeleton>
      }
      errorTitle={t('admin:user.errorTitle')}
    >
      {(user) => <DriverReview user={user} navigation={navigation} />}
    </QueryScreen>
  );
}
