import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Whether the window is so narrow that headers need smaller type and fewer icons. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  return useWindowDimensions().width < minWidth;
}
