import { avatarColors, type ColorName, colorsByScheme, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES: ColorName[] = ['background', 'card', 'fill'];
const TEXT_COLORS: ColorName[] = ['text', 'mutedText', 'primaryText', 'errorText'];
const FILLS: ColorName[] = ['primaryFill', 'doneFill', 'dangerFill', 'floatingSurface'];

const textPairs: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(tones),
  ...SURFACES.flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ foreground, background })),
  ),
  ...FILLS.map((background) => ({ foreground: 'onPrimary' as const, background })),
  { foreground: 'accent', background: 'floatingSurface' },
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  it.each(textPairs)('keeps $foreground readable on $background', ({ foreground, background }) => {
    const contrast = calculateContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(avatarColors)('keeps initials readable on $background', ({ foreground, background }) => {
  expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
