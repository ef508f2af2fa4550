import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { ID_CARD_ASPECT_RATIO } from '../../constants/documents';
import { colors } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { SecondaryText, Text } from '../ui/Text';

const PLACEHOLDER_CLASSES =
  'items-center justify-center border-2 border-dashed border-primary bg-primary-subtle';

function IconLabel({ icon: Icon, label, color }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon size={18} color={color} />
      <Text size={14} weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

function CaptureLabel({ documentKind }) {
  const { t } = useTranslation();
  return (
    <IconLabel
      icon={Camera}
      label={t(`verification:documents.${documentKind}.capture`)}
      color={colors.primary.dark}
    />
  );
}

/** The whole card opens the camera. `leading` and `prompt` go beside and below its title. */
function DocumentCard({ documentKind, photo, isDisabled, onCapture, leading, prompt, children }) {
  const { t } = useTranslation();
  return (
    <Card
      aria-label={
        photo
          ? t(`verification:documents.${documentKind}.retake`)
          : t(`verification:documents.${documentKind}.capture`)
      }
      disabled={isDisabled}
      onPress={() => onCapture(documentKind)}
    >
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{t(`verification:documents.${documentKind}.title`)}</Text>
          {photo ? (
            <IconLabel
              icon={CircleCheck}
              label={t('verification:ready')}
              color={colors.success.DEFAULT}
            />
          ) : (
            <>
              <SecondaryText>{t(`verification:documents.${documentKind}.hint`)}</SecondaryText>
              {prompt}
            </>
          )}
        </View>
        {photo && !isDisabled && (
          <Text size={14} weight="semibold" color={colors.primary.DEFAULT}>
            {t('verification:retake')}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

export function SelfieCard({ photo, ...cardProps }) {
  const preview = photo ? (
    <Image source={{ uri: photo.uri }} className="h-20 w-20 rounded-full" />
  ) : (
    <View className={`h-20 w-20 rounded-full ${PLACEHOLDER_CLASSES}`}>
      <UserRound size={38} color={colors.primary.DEFAULT} />
    </View>
  );
  return (
    <DocumentCard
      documentKind="selfie"
      photo={photo}
      leading={preview}
      prompt={<CaptureLabel documentKind="selfie" />}
      {...cardProps}
    />
  );
}

export function IdImageCard({ photo, ...cardProps }) {
  return (
    <DocumentCard documentKind="idImage" photo={photo} {...cardProps}>
      <View style={{ aspectRatio: ID_CARD_ASPECT_RATIO }}>
        {photo ? (
          <Image source={{ uri: photo.uri }} className="flex-1 rounded-field" />
        ) : (
          <View className={`flex-1 gap-2 rounded-field ${PLACEHOLDER_CLASSES}`}>
            <IdCard size={64} strokeWidth={1.75} color={colors.primary.DEFAULT} />
            <CaptureLabel documentKind="idImage" />
          </View>
        )}
      </View>
    </DocumentCard>
  );
}
