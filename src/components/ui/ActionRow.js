import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/tokens';
import { ListRow } from './ListRow';

/** A ListRow that sends a request. While `isLoading` it shows progress and ignores presses. */
export function ActionRow({ title, isLoading, hasChevron = true, ...rowProps }) {
  return (
    <ListRow
      title={title}
      aria-label={title}
      aria-busy={isLoading}
      disabled={isLoading}
      hasChevron={hasChevron && !isLoading}
      trailing={isLoading && <ActivityIndicator color={colors.primary.DEFAULT} />}
      {...rowProps}
    />
  );
}
