import { FormScrollView } from './FormScrollView';

/** The scrolling body of a Screen: padded, with its children 12 apart. */
export function ScreenContent({ className = 'gap-3 p-4', ...scrollViewProps }) {
  return (
    <FormScrollView
      className="flex-1"
      contentContainerClassName={`grow ${className}`}
      {...scrollViewProps}
    />
  );
}
