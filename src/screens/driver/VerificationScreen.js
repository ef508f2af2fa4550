import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { DocumentForm } from '../../components/verification/DocumentForm';
import { ReviewStatus } from '../../components/verification/ReviewStatus';
import { UploadControl } from '../../components/verification/UploadControl';
import { useCurrentUser } from '../../store/sessionStore';

export function VerificationScreen({ navigation }) {
  const { t } = useTranslation();
  const driverProfile = useCurrentUser()?.driverProfile;
  if (!driverProfile) return null;

  const { verification } = driverProfile;
  if (verification === 'none' || verification === 'rejected') {
    return (
      <Screen title={t('account:menu.verification')} footer={<UploadControl />}>
        <DocumentForm
          driverProfile={driverProfile}
          onCapture={(documentKind) => navigation.navigate('DocumentCamera', { documentKind })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account:menu.verification')}
      footer={
        <Button
          label={t(`verification:status.${verification}.action`)}
          variant={verification === 'approved' ? 'primary' : 'outline'}
          onPress={navigation.goBack}
        />
      }
    >
      <ReviewStatus driverProfile={driverProfile} />
    </Screen>
  );
}
