import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone or with enlarged text, where screens use smaller type and illustrations. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < SHORT_WINDOW_HEIGHT;
}
