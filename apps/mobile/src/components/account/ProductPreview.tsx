import { StyleSheet, View } from 'react-native';

import { Chip, GradientCard, IconTile, Text } from '@/components/common';
import { radii, shadows, spacing } from '@/constants/layout';
import { ColorSchemeContext, useTheme } from '@/hooks/useTheme';

const ROW_INDENT = 14;

const rows = [
  { icon: 'mail-unread', title: 'Sign-off on the Lisbon budget', label: 'Today', tone: 'warning' },
  { icon: 'sparkles', title: 'Reply drafted for you', label: 'Review', tone: 'primary' },
  { icon: 'checkmark-circle', title: 'Inbox zero', label: '9:52', tone: 'success' },
] as const;

interface ProductPreviewProps {
  rowCount: number;
}

/** The sign-in screen's illustration. Its cards are light in both colour schemes. */
export function ProductPreview({ rowCount }: ProductPreviewProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <GradientCard style={styles.card}>
        <ColorSchemeContext value="light">
          {rows.slice(0, rowCount).map(({ icon, title, label, tone }, index) => (
            <View
              key={title}
              style={[
                styles.row,
                { backgroundColor: colors.onPrimary, marginLeft: index * ROW_INDENT },
              ]}
            >
              <IconTile icon={icon} />
              <Text variant="caption" weight="medium" allowFontScaling={false} style={styles.title}>
                {title}
              </Text>
              <Chip label={label} tone={tone} />
            </View>
          ))}
        </ColorSchemeContext>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 3, maxHeight: 340 },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    borderRadius: radii.dialog,
    boxShadow: shadows.floating,
  },
  title: { flex: 1 },
});
