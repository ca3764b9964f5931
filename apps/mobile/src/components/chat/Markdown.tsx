import type { Token, Tokens } from 'marked';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Citation } from '@/types/chat';
import {
  formatListMarker,
  type MarkdownToken,
  narrowTokens,
  parseMarkdown,
} from '@/utils/chat/markdown';

import { CitationsContext, MarkdownInline, MONOSPACE_FONT } from './MarkdownInline';
import { MarkdownTable } from './MarkdownTable';

const NO_CITATIONS: Citation[] = [];

interface MarkdownProps {
  text: string;
  citations?: Citation[];
}

export function Markdown({ text, citations = NO_CITATIONS }: MarkdownProps) {
  return (
    <CitationsContext value={citations}>
      <Blocks tokens={parseMarkdown(text)} />
    </CitationsContext>
  );
}

function Blocks({ tokens }: { tokens: Token[] }) {
  return (
    <View style={styles.blocks}>
      {narrowTokens(tokens).map((token, index) => (
        <MemoizedBlock key={index} token={token} />
      ))}
    </View>
  );
}

/** Each delta parses the text anew, so blocks compare by source and only the last one renders. */
const MemoizedBlock = memo(Block, (previous, next) => previous.token.raw === next.token.raw);

function Block({ token }: { token: MarkdownToken }) {
  const { colors } = useTheme();

  switch (token.type) {
    case 'heading':
      return (
        <Text role="heading" variant="heading">
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text variant="body" selectable>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return <List token={token} />;
    case 'blockquote':
      return (
        <View style={[styles.quote, { borderLeftColor: colors.border }]}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'code':
      return (
        <View style={[styles.codeBlock, { backgroundColor: colors.fill }]}>
          <Text selectable style={styles.code}>
            {token.text}
          </Text>
        </View>
      );
    case 'table':
      return <MarkdownTable token={token} />;
    case 'hr':
      return <Divider />;
    default:
      return null;
  }
}

function List({ token }: { token: Tokens.List }) {
  return (
    <View role="list" style={styles.blocks}>
      {token.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text
            variant="body"
            weight={token.ordered ? 'regular' : 'bold'}
            style={styles.listMarker}
          >
            {formatListMarker(token, index)}
          </Text>
          <View style={styles.listContent}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  listMarker: { minWidth: spacing.lg },
  listContent: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
  codeBlock: { padding: spacing.md, borderRadius: radii.control },
  code: { fontFamily: MONOSPACE_FONT },
});
