import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';
import { Button, type ButtonAction } from './Button';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationPaths';
import { Text } from './Text';

const SHORT_WINDOW_ILLUSTRATION_WIDTH = 132;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const isShortWindow = useIsWindowShort();

  return (
    <View style={[styles.container, !isShortWindow && styles.raised]}>
      <Illustration
        name={illustration}
        width={isShortWindow ? SHORT_WINDOW_ILLUSTRATION_WIDTH : undefined}
      />
      <Text role="heading" variant={isShortWindow ? 'subject' : 'title'} style={styles.title}>
        {title}
      </Text>
      <Text variant={isShortWindow ? 'row' : 'body'} color="mutedText" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  raised: { paddingBottom: 64 },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { marginTop: spacing.xs, maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.xl, paddingHorizontal: spacing.xxl },
});
