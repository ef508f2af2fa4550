import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVerificationCommands } from '../../hooks/useUserCommands';
import { Button } from '../ui/Button';
import { ReasonPrompt } from './ReasonPrompt';

/** The decisions that the driver's verification status allows. Each one leaves the screen. */
export function ReviewActions({ user, canApprove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { approveCommand, rejectCommand, withdrawCommand } = useVerificationCommands(user);
  const { verification } = user.driverProfile;
  const leaveScreen = () => navigation.goBack();

  if (verification === 'approved') {
    return (
      <ReasonPrompt kind="withdraw" command={withdrawCommand} onSuccess={leaveScreen}>
        {(openPrompt) => (
          <Button label={t('admin:withdraw.action')} variant="dangerOutline" onPress={openPrompt} />
        )}
      </ReasonPrompt>
    );
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('admin:approve.action')}
        icon={Check}
        variant="success"
        haptic="success"
        isDisabled={!canApprove}
        isLoading={approveCommand.isPending}
        onPress={() =>
          approveCommand.run(user.driverProfile.submittedAt, { onSuccess: leaveScreen })
        }
        className="flex-1"
      />
      {verification === 'pending' && (
        <ReasonPrompt kind="reject" command={rejectCommand} onSuccess={leaveScreen}>
          {(openPrompt) => (
            <Button
              label={t('admin:reject.action')}
              variant="dangerOutline"
              isDisabled={approveCommand.isPending}
              onPress={openPrompt}
              className="min-w-22"
            />
          )}
        </ReasonPrompt>
      )}
    </View>
  );
}
