import { useMemo } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { usePlatform } from '@/platform/PlatformContext';
import type { RichTextEditorProps } from '@/platform/types';

interface RichTextFieldProps extends Omit<RichTextEditorProps, 'colors'> {
  background?: ColorName;
}

/** The platform's rich text editor in the app's colours. */
export function RichTextField({ background = 'background', ...props }: RichTextFieldProps) {
  const { RichTextEditor } = usePlatform();
  const { colors } = useTheme();
  const editorColors = useMemo(
    () => ({
      background: colors[background],
      text: colors.text,
      placeholder: colors.mutedText,
      link: colors.primaryText,
    }),
    [colors, background],
  );

  return <RichTextEditor {...props} colors={editorColors} />;
}
