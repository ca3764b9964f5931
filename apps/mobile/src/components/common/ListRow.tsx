import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Must not contain a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Truncates the title and the subtitle to one line each. */
  isTruncated?: boolean;
  /** Overrides `isTruncated` for the subtitle. */
  subtitleLineCount?: number;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isTruncated = false,
  subtitleLineCount,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps) {
  const numberOfLines = isTruncated ? 1 : undefined;

  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.labels}>
        <Text weight="medium" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="mutedText"
            numberOfLines={subtitleLineCount ?? numberOfLines}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? <Text color="mutedText">{value}</Text> : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="mutedText" />}
    </>
  );

  if (!onPress) {
    return (
      <View role="group" aria-label={title} style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1, marginLeft: spacing.xs },
});
