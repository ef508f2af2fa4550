import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeletionCommands } from '../../hooks/useUserCommands';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { DeletionDeadline } from './DeletionDeadline';
import { UserRow } from './UserRow';

export function DeletionRequestCard({ user, onOpenUser }) {
  const { t } = useTranslation();
  const { completeCommand, dismissCommand } = useDeletionCommands(user);
  // After a success the card stays until the list has refetched.
  const isCompleting = completeCommand.isPending || completeCommand.isSuccess;
  const isDismissing = dismissCommand.isPending || dismissCommand.isSuccess;

  return (
    <Card>
      <View className="-my-2">
        <UserRow user={user} onPress={onOpenUser} />
      </View>
      <DeletionDeadline dueAt={user.deletionDueAt} />
      <View className="mt-1 flex-row gap-2">
        <Button
          label={t('admin:completeDeletion.action')}
          variant="dangerOutline"
          size="small"
          isLoading={isCompleting}
          isDisabled={isDismissing}
          onPress={completeCommand.run}
          className="flex-1"
        />
        <Button
          label={t('admin:deletions.dismiss')}
          variant="outline"
          size="small"
          isLoading={isDismissing}
          isDisabled={isCompleting}
          onPress={dismissCommand.run}
          className="flex-1"
        />
      </View>
    </Card>
  );
}

export function DeletionRequestSkeleton() {
  return (
    <Card>
      <SkeletonRow />
      <SkeletonBlock className="h-2" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-12 flex-1" />
        <SkeletonBlock className="h-12 flex-1" />
      </View>
    </Card>
  );
}
