import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminTripList } from '../../components/admin/AdminTripList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SearchField } from '../../components/ui/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { parseReferenceNumber } from '../../utils/referenceNumber';

function SearchResult({ searchText }) {
  const { t } = useTranslation();
  const referenceNumber = parseReferenceNumber(searchText);
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={t('admin:trips.notFoundTitle')}
      message={t('admin:trips.notFoundMessage')}
    />
  );

  if (!referenceNumber) return <ScreenContent>{emptyState}</ScreenContent>;
  return <AdminTripList filters={{ referenceNumber }} emptyState={emptyState} />;
}

/** Lists the active trips. A search finds any trip, past ones too. */
export function ActiveTripsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText.trim());

  return (
    <Screen
      title={t('admin:trips.title')}
      subheader={
        <SearchField
          label={t('admin:trips.search')}
          value={searchText}
          onChangeText={setSearchText}
          inputMode="numeric"
          className="px-4 pb-3"
        />
      }
    >
      {debouncedSearchText ? (
        <SearchResult searchText={debouncedSearchText} />
      ) : (
        <AdminTripList
          filters={{ status: 'active' }}
          emptyState={
            <EmptyState
              title={t('admin:trips.emptyTitle')}
              message={t('admin:trips.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
