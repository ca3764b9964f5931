import { StyleSheet, View } from 'react-native';

import { Avatar, ListGroup, ListRow } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Recipient } from '@/types/compose';
import { getRecipientLabel } from '@/utils/compose/recipients';

interface ContactSuggestionsProps {
  contacts: Recipient[];
  onSelect: (contact: Recipient) => void;
}

export function ContactSuggestions({ contacts, onSelect }: ContactSuggestionsProps) {
  if (contacts.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <ListGroup>
        {contacts.map((contact) => (
          <ListRow
            key={contact.address}
            isTruncated
            hasChevron={false}
            title={getRecipientLabel(contact)}
            subtitle={contact.name ? contact.address : undefined}
            leading={<Avatar name={getRecipientLabel(contact)} size={32} />}
            onPress={() => onSelect(contact)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingBottom: spacing.md },
});
