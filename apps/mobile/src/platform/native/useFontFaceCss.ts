import { once } from 'es-toolkit';
import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';

import { buildFontFaceRule, getWebFontAssets } from '../webFonts';

let cachedCss: string | null = null;

const loadFontFaceCss = once(async () => {
  const rules = getWebFontAssets().map(async ({ weight, asset }) => {
    const { localUri, uri } = await asset.downloadAsync();
    const content = await new File(localUri ?? uri).base64();
    return buildFontFaceRule(weight, `data:font/ttf;base64,${content}`);
  });
  // If a font file is unreadable, the web view falls back to the system font.
  cachedCss = (await Promise.all(rules).catch(() => [])).join('');
  return cachedCss;
});

/** A web view cannot use the app's fonts, so they are embedded. Returns null while loading. */
export function useFontFaceCss(): string | null {
  const [css, setCss] = useState(cachedCss);
  useEffect(() => {
    void loadFontFaceCss().then(setCss);
  }, []);
  return css;
}
