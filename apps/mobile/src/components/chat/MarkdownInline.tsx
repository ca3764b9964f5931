import { decode } from 'html-entities';
import type { Token, Tokens } from 'marked';
import { createContext, use } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { fontFamilies, ITALIC_FONT_FAMILY } from '@/constants/typography';
import { useOpenLink } from '@/hooks/mail/useOpenLink';
import { useTheme } from '@/hooks/useTheme';
import type { Citation } from '@/types/chat';
import { formatLinkTarget, type MarkdownToken, narrowTokens } from '@/utils/chat/markdown';
import { isAllowedUrl } from '@/utils/urls';

import { CitationMarker } from './CitationMarker';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const CitationsContext = createContext<Citation[]>([]);

/** Goes inside a themed `Text`. It nests React Native's own, which inherits size and colour. */
export function MarkdownInline({ tokens }: { tokens?: Token[] }) {
  return narrowTokens(tokens).map((token, index) => <InlineToken key={index} token={token} />);
}

function InlineToken({ token }: { token: MarkdownToken }) {
  const { colors } = useTheme();
  const citations = use(CitationsContext);

  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'codespan':
      return <Text style={[styles.code, { backgroundColor: colors.fill }]}>{token.text}</Text>;
    case 'link':
      return <Link token={token} />;
    case 'citation':
      return (
        <>
          {'\u00a0'}
          <CitationMarker
            number={token.number}
            citation={citations.find(({ number }) => number === token.number)}
          />
        </>
      );
    case 'br':
      return '\n';
    // Loading an image would send its URL, with any data in it, to another host.
    case 'image':
    case 'escape':
      return token.text;
    default:
      return decode(token.raw);
  }
}

function Link({ token }: { token: Tokens.Link }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const label = <MarkdownInline tokens={token.tokens} />;
  if (!isAllowedUrl(token.href)) return label;

  return (
    <Text
      role="link"
      onPress={() => void openLink(token.href)}
      style={[styles.link, { color: colors.primaryText }]}
    >
      {label}
      {formatLinkTarget(token)}
    </Text>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fontFamilies.semibold },
  em: { fontFamily: ITALIC_FONT_FAMILY },
  del: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 14 },
  link: { textDecorationLine: 'underline' },
});
