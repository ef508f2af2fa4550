import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { AuditEntryCard } from '../../components/admin/AuditEntryCard';
import { RowCardsSkeleton } from '../../components/admin/RowCardsSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useAuditLogQuery } from '../../hooks/useAdminQueries';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const auditLogQuery = useAuditLogQuery();

  return (
    <Screen title={t('admin:audit.title')}>
      <PagedList
        query={auditLogQuery}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
        skeleton={<RowCardsSkeleton />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('admin:audit.emptyTitle')}
            message={t('admin:audit.emptyMessage')}
          />
        }
        errorTitle={t('admin:audit.errorTitle')}
      />
    </Screen>
  );
}
