import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useVerificationStore } from '../../store/verificationStore';
import { Notice } from '../ui/Notice';
import { ScreenContent } from '../ui/ScreenContent';
import { IdImageCard, SelfieCard } from './DocumentCards';
import { RejectionNotice } from './RejectionNotice';

export function DocumentForm({ driverProfile: { verification, rejectReason }, onCapture }) {
  const { t } = useTranslation();
  const selfie = useVerificationStore((state) => state.selfie);
  const idImage = useVerificationStore((state) => state.idImage);
  const isUploading = useVerificationStore((state) => state.uploadProgress !== null);
  return (
    <ScreenContent>
      {verification === 'rejected' ? (
        <RejectionNotice reason={rejectReason} />
      ) : (
        <Notice icon={Lock} message={t('verification:privacy')} />
      )}
      <SelfieCard photo={selfie} isDisabled={isUploading} onCapture={onCapture} />
      <IdImageCard photo={idImage} isDisabled={isUploading} onCapture={onCapture} />
    </ScreenContent>
  );
}
