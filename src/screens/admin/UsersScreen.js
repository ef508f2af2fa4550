import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCardsSkeleton } from '../../components/admin/RowCardsSkeleton';
import { UserCard } from '../../components/admin/UserCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useUserSearchQuery } from '../../hooks/useAdminQueries';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function UsersScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const usersQuery = useUserSearchQuery(useDebouncedValue(searchText.trim()));

  return (
    <Screen
      title={t('admin:users.title')}
      subheader={
        <SearchField
          label={t('admin:users.search')}
          value={searchText}
          onChangeText={setSearchText}
          className="px-4 pb-3"
        />
      }
    >
      <PagedList
        query={usersQuery}
        renderItem={(user) => (
          <UserCard
            user={user}
            onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
          />
        )}
        skeleton={<RowCardsSkeleton />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('admin:users.emptyTitle')}
            message={t('admin:users.emptyMessage')}
          />
        }
        errorTitle={t('admin:users.errorTitle')}
      />
    </Screen>
  );
}
