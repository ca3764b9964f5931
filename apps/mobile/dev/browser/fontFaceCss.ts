import { once } from 'es-toolkit';

import { buildFontFaceRule, getWebFontAssets } from '@/platform/webFonts';

async function fetchDataUri(url: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  await new Promise((resolve) => (reader.onload = resolve));
  return String(reader.result);
}

/** Adds Poppins, under the family name that the web views use, to `targetDocument`. */
export async function installFonts(targetDocument: Document): Promise<void> {
  const style = targetDocument.createElement('style');
  style.textContent = await loadFontFaceCss();
  targetDocument.head.append(style);
}

const loadFontFaceCss = once(async () => {
  const rules = getWebFontAssets().map(async ({ weight, asset }) =>
    buildFontFaceRule(weight, await fetchDataUri(asset.uri)),
  );
  return (await Promise.all(rules).catch(() => [])).join('');
});
