import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';

/**
 * For a screen whose footer or hooks need the loaded data: `children(data)` renders the whole
 * Screen, and until then this one shows the skeleton or the error.
 */
export function QueryScreen({ title, query, skeleton, errorTitle, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScreenContent>
        <QueryContent query={query} skeleton={skeleton} errorTitle={errorTitle} />
      </ScreenContent>
    </Screen>
  );
}
