import { useTranslation } from 'react-i18next';
import { ZoomableImage } from '../../components/admin/ZoomableImage';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Tabs } from '../../components/ui/Tabs';
import { useDocumentQuery } from '../../hooks/useAdminQueries';

const DOCUMENT_KINDS = ['selfie', 'idImage'];

export function DocumentViewerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { userId, submittedAt, kind, driverName } = route.params;
  const documentQuery = useDocumentQuery({ userId, submittedAt, kind });
  const options = DOCUMENT_KINDS.map((value) => ({
    value,
    label: t(`admin:documents.kinds.${value}`),
  }));

  return (
    <Screen
      title={driverName}
      background="white"
      subheader={
        <Tabs
          options={options}
          value={kind}
          onChange={(value) => navigation.setParams({ kind: value })}
        />
      }
    >
      <QueryContent
        query={documentQuery}
        skeleton={
          <Skeleton className="p-4">
            <SkeletonBlock className="h-72" />
          </Skeleton>
        }
        errorTitle={t('admin:documents.errorTitle')}
      >
        {(uri) => <ZoomableImage key={kind} uri={uri} label={t(`admin:documents.kinds.${kind}`)} />}
      </QueryContent>
    </Screen>
  );
}
