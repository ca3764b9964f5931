export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  primary: '#007ADF',
  primaryFill: '#0072D1',
  onPrimary: '#FFFFFF',
  /** Primary text on a white surface, which is white in both schemes. */
  primaryOnWhite: '#0066B3',
  accent: '#00E8C6',
  doneFill: '#047857',
  dangerFill: '#B91C1C',
  gradientStart: '#005299',
  gradientEnd: '#0072D1',
  chartHighlight: '#00C9AB',
  streak: '#F59E0B',
  trophy: '#10B981',
  textSelection: 'rgba(0, 122, 223, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

const lightColors = {
  ...sharedColors,
  background: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  selectedSegment: '#FFFFFF',
  inactiveControl: '#8494A9',
  floatingSurface: '#1E293B',
  text: '#0A0A0A',
  mutedText: '#5B6B80',
  primaryText: '#0066B3',
  primaryTint: '#E6F4FF',
  warningText: '#92400E',
  warningTint: '#FEF3C7',
  successText: '#065F46',
  successTint: '#D1FAE5',
  errorText: '#B91C1C',
  errorTint: '#FEE2E2',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...sharedColors,
  background: '#1A1A1A',
  card: '#262626',
  fill: '#303030',
  border: '#3A3A3A',
  selectedSegment: '#4A4A4A',
  inactiveControl: '#6B7685',
  floatingSurface: '#334155',
  text: '#FFFFFF',
  mutedText: '#A3B1C4',
  primaryText: '#6CB9F7',
  primaryTint: '#12324D',
  warningText: '#FCD34D',
  warningTint: '#422F0C',
  successText: '#6EE7B7',
  successTint: '#0C3B2E',
  errorText: '#FCA5A5',
  errorTint: '#4A1D1D',
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** A tone is a text colour and the tint on which it keeps a contrast of 4.5:1. */
export const tones = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  neutral: { foreground: 'mutedText', background: 'fill' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  success: { foreground: 'successText', background: 'successTint' },
  error: { foreground: 'errorText', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { foreground: '#1E40AF', background: '#DBEAFE' },
  { foreground: '#5B21B6', background: '#EDE9FE' },
  { foreground: '#065F46', background: '#D1FAE5' },
  { foreground: '#9D174D', background: '#FCE7F3' },
  { foreground: '#92400E', background: '#FEF3C7' },
  { foreground: '#155E75', background: '#CFFAFE' },
] as const;
