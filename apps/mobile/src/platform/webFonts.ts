import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Asset } from 'expo-asset';

export const WEB_FONT_FAMILY = 'Poppins, sans-serif';

export function getWebFontAssets() {
  return [
    { weight: 400, asset: Asset.fromModule(Poppins_400Regular) },
    { weight: 700, asset: Asset.fromModule(Poppins_600SemiBold) },
  ];
}

export function buildFontFaceRule(weight: number, url: string): string {
  return `@font-face { font-family: Poppins; font-weight: ${weight}; src: url("${url}"); }`;
}
