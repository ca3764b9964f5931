import { createContext, useContext } from 'react';

import { type ColorScheme, colorsByScheme } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme() {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: colorsByScheme[colorScheme] };
}
