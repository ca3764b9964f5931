import { useWindowDimensions } from 'react-native';

const ENLARGED_FONT_SCALE = 1.3;

/** True when the system's text size is too large for a layout with columns. */
export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale >= ENLARGED_FONT_SCALE;
}
