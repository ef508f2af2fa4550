import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { RetryNotice } from '../ui/RetryNotice';
import { Skeleton } from '../ui/Skeleton';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function DocumentImage({ documentQuery }) {
  if (documentQuery.isPending) return <Skeleton className="h-40 bg-border" />;
  if (documentQuery.isError) {
    return (
      <View className="h-40 items-center justify-center">
        <ImageOff size={28} color={colors.foreground.faint} />
      </View>
    );
  }
  return <Image source={{ uri: documentQuery.data }} resizeMode="contain" className="h-40" />;
}

function DocumentThumbnail({ kind, documentQuery, onOpen, className }) {
  const { t } = useTranslation();
  const title = t(`admin:documents.kinds.${kind}`);
  return (
    <Touchable
      aria-label={t('admin:documents.open', { title })}
      onPress={() => onOpen(kind)}
      className={`gap-1.5 ${className}`}
    >
      <View className="overflow-hidden rounded-md bg-neutral-tint">
        <DocumentImage documentQuery={documentQuery} />
        {documentQuery.isSuccess && (
          <View className="absolute bottom-1.5 end-1.5 rounded-full bg-inverse/60 p-1.5">
            <Maximize2 size={16} color={colors.white} />
          </View>
        )}
      </View>
      <Text size={13} weight="semibold" align="center">
        {title}
      </Text>
    </Touchable>
  );
}

/** Both results of `useDocumentQuery`, side by side so that the faces can be compared. */
export function DocumentsCard({ selfieQuery, idImageQuery, onOpen }) {
  const { t } = useTranslation();
  const failedQueries = [selfieQuery, idImageQuery].filter((query) => query.isError);
  return (
    <Card title={t('admin:user.documents')}>
      {failedQueries.length > 0 && (
        <RetryNotice
          message={t('admin:documents.errorTitle')}
          onRetry={() => failedQueries.forEach((query) => query.refetch())}
        />
      )}
      <View className="flex-row gap-2">
        <DocumentThumbnail
          kind="selfie"
          documentQuery={selfieQuery}
          onOpen={onOpen}
          className="w-2/5"
        />
        <DocumentThumbnail
          kind="idImage"
          documentQuery={idImageQuery}
          onOpen={onOpen}
          className="flex-1"
        />
      </View>
      <SecondaryText>{t('admin:documents.auditNotice')}</SecondaryText>
    </Card>
  );
}
