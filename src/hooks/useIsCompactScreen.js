import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 700;

/** True on short phones, where artwork shrinks to leave room for the content. */
export function useIsCompactScreen() {
  return useWindowDimensions().height < COMPACT_MAX_HEIGHT;
}
