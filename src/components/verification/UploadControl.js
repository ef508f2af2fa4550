import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { submitDocuments } from '../../services/verificationService';
import { useVerificationStore } from '../../store/verificationStore';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

function UploadProgress({ progress }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('verification:upload.inProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-14 justify-center gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <Text size={14} weight="semibold" className="shrink">
          {t('verification:upload.inProgress')}
        </Text>
        <Text size={14} weight="bold" color={colors.primary.dark}>{`${percent}%`}</Text>
      </View>
      <View className="h-2 flex-row rounded-full bg-primary-outline">
        <View className="rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

/** The submit button, which a progress bar replaces during the upload. */
export function UploadControl() {
  const { t } = useTranslation();
  const { selfie, idImage, uploadProgress } = useVerificationStore();
  const upload = useMutation({ mutationFn: submitDocuments });
  if (uploadProgress !== null) return <UploadProgress progress={uploadProgress} />;

  return (
    <>
      {upload.isError && <FieldError align="center" message={t('verification:upload.failed')} />}
      <Button
        label={upload.isError ? t('common:retry') : t('verification:upload.submit')}
        isDisabled={!selfie || !idImage}
        onPress={upload.mutate}
      />
    </>
  );
}
