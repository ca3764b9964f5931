import { createContext, use } from 'react';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppearancePreference {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export const AppearanceContext = createContext<AppearancePreference | null>(null);

export function useAppearance(): AppearancePreference {
  const preference = use(AppearanceContext);
  if (!preference) throw new Error('useAppearance was called outside ThemeProvider.');
  return preference;
}
