import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SecondaryText } from '../../components/ui/Text';
import { useFormExit } from '../../hooks/useFormExit';
import { useProfileForm } from '../../hooks/useProfileForm';
import { updateProfile } from '../../services/accountService';
import { requestConfirmation } from '../../store/confirmationStore';
import { useCurrentUser } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { isApprovalRevokedBy } from '../../utils/profile';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: updateProfile,
    onSuccess: () => showToast(t('account:profile.saved'), 'success'),
  });

  function confirmNewReview() {
    return requestConfirmation({
      icon: TriangleAlert,
      title: t('account:profile.newReview.title'),
      message: t('account:profile.newReview.message'),
      confirmLabel: t('account:profile.newReview.confirm'),
    });
  }

  const form = useProfileForm(async (update) => {
    if (!isApprovalRevokedBy(user, update) || (await confirmNewReview())) mutate(update);
  });

  useFormExit({ isDirty: form.isDirty, isFinished: isSuccess });
  if (!user) return null;

  return (
    <Screen
      title={t('account:profile.title')}
      footer={
        <Button
          label={t('common:saveChanges')}
          isDisabled={!form.isDirty}
          isLoading={isPending}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenContent>
        {user.driverProfile?.verification === 'approved' && (
          <Notice
            icon={TriangleAlert}
            tone="warning"
            message={t('account:profile.newReview.notice')}
          />
        )}
        <Card>
          <ProfileFields form={form} />
          <SecondaryText>{t(`account:profile.visibility.${user.role}`)}</SecondaryText>
        </Card>
      </ScreenContent>
    </Screen>
  );
}
