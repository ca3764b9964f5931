import { Platform } from 'react-native';

/** Android's web view follows the system text size by itself; the one on iOS does not. */
export function buildTextScaleCss(fontScale: number): string {
  return Platform.OS === 'ios'
    ? `body { -webkit-text-size-adjust: ${Math.round(fontScale * 100)}%; }`
    : '';
}
