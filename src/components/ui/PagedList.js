import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getErrorMessage } from '../../services/errorService';
import { QueryContent } from './QueryContent';
import { RetryNotice } from './RetryNotice';
import { ScreenContent } from './ScreenContent';

function ItemSeparator() {
  return <View className="h-3" />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="min-h-15 justify-center pt-3">
      {query.isFetchNextPageError && !query.isFetching ? (
        <RetryNotice message={getErrorMessage(query.error)} onRetry={query.fetchNextPage} />
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.primary.DEFAULT} />
      )}
    </View>
  );
}

/** Lists a `usePagedQuery` result, with pull to refresh, paging and every loading state. */
export function PagedList({ query, renderItem, skeleton, emptyState, errorTitle }) {
  const refreshControl = useRefreshControl(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  if (!query.data?.length) {
    return (
      <ScreenContent refreshControl={refreshControl}>
        <QueryContent query={query} skeleton={skeleton} errorTitle={errorTitle}>
          {() => emptyState}
        </QueryContent>
      </ScreenContent>
    );
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{ padding: 16 }}
      // With the default, an item that a refresh adds at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
    />
  );
}
