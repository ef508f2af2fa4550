import Maximize2 from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { getErrorMessage } from '../../services/errorService';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Notice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

/** A verification image from `useDocumentQuery`, with its loading and error states. */
export function DocumentCard({ kind, documentQuery, onOpen }) {
  const { t } = useTranslation();
  const title = t(`admin:documents.kinds.${kind}`);
  return (
    <Card title={title}>
      {documentQuery.isPending && (
        <Skeleton>
          <SkeletonBlock className="h-44" />
        </Skeleton>
      )}
      {documentQuery.isError && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          message={getErrorMessage(documentQuery.error)}
          actionLabel={t('common:retry')}
          onAction={documentQuery.refetch}
        />
      )}
      {documentQuery.isSuccess && (
        <Touchable
          aria-label={t('admin:documents.open', { title })}
          onPress={() => onOpen(kind)}
          className="h-44 overflow-hidden rounded-md bg-neutral-tint"
        >
          <Image source={{ uri: documentQuery.data }} resizeMode="contain" className="flex-1" />
          <View className="absolute bottom-2 end-2">
            <IconCircle icon={Maximize2} tone="solid" size={36} />
          </View>
        </Touchable>
      )}
    </Card>
  );
}
