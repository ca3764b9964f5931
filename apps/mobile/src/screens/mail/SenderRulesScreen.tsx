import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionMenu,
  Avatar,
  Chip,
  EmptyState,
  Header,
  ListGroupItem,
  ListRow,
  ListSkeleton,
  type MenuAction,
  Screen,
  Text,
} from '@/components/common';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { spacing } from '@/constants/layout';
import { useSenderRules } from '@/hooks/mail/useSenderRules';
import type { RootScreenProps } from '@/navigation/types';
import type { SenderRule } from '@/types/feed';
import { TRIAGE_LABELS, getOtherGroup } from '@/utils/mail/threads';

const getRuleName = (rule: SenderRule) => rule.senderName || rule.id;

export function SenderRulesScreen({ navigation }: RootScreenProps<'SenderRules'>) {
  const { rules, saveRule, deleteRule } = useSenderRules();
  const [selectedRule, setSelectedRule] = useState<SenderRule | null>(null);

  function listActions(rule: SenderRule): MenuAction[] {
    const otherGroup = getOtherGroup(rule);
    return [
      {
        label: `Always put in ${TRIAGE_LABELS[otherGroup]}`,
        icon: 'swap-horizontal',
        onPress: () => void saveRule({ name: getRuleName(rule), address: rule.id }, otherGroup),
      },
      {
        label: 'Delete rule',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void deleteRule(rule.id),
      },
    ];
  }

  return (
    <Screen header={<Header title="Sender rules" onBack={navigation.goBack} />}>
      {!rules && <ListSkeleton variant="avatar" />}
      {rules?.length === 0 && (
        <CacheFallback>
          <EmptyState
            illustration="mail"
            title="No rules yet"
            message="Move a thread to the other group, then choose “Always for this sender”."
          />
        </CacheFallback>
      )}
      {rules && rules.length > 0 && (
        <FlashList
          data={rules}
          keyExtractor={(rule) => rule.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text color="mutedText" style={styles.introduction}>
              New mail from these senders always goes to the group you chose.
            </Text>
          }
          renderItem={({ item: rule, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === rules.length - 1}>
              <ListRow
                isTruncated
                title={getRuleName(rule)}
                subtitle={rule.id}
                leading={<Avatar name={getRuleName(rule)} />}
                trailing={
                  <Chip
                    label={TRIAGE_LABELS[rule.triage]}
                    tone={rule.triage === 'fyi' ? 'neutral' : 'primary'}
                  />
                }
                hasChevron={false}
                accessibilityLabel={`${getRuleName(rule)}, ${TRIAGE_LABELS[rule.triage]}`}
                onPress={() => setSelectedRule(rule)}
              />
            </ListGroupItem>
          )}
        />
      )}
      {selectedRule && (
        <ActionMenu
          isVisible
          title={getRuleName(selectedRule)}
          subtitle={selectedRule.id}
          actions={listActions(selectedRule)}
          onClose={() => setSelectedRule(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  introduction: { marginBottom: spacing.md },
});
