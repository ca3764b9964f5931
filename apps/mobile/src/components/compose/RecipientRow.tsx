import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';

import { ActionMenu, TextInput } from '@/components/common';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useRecipientField, type RecipientFieldOptions } from '@/hooks/compose/useRecipientField';
import type { Recipient } from '@/types/compose';
import { isExternalAddress } from '@/utils/compose/recipients';

import { ContactSuggestions } from './ContactSuggestions';
import { FieldNote, FieldRow } from './FieldRow';
import { RecipientChip } from './RecipientChip';

const LABELS = { to: 'To', cc: 'Cc', bcc: 'Bcc' };

interface RecipientRowProps extends RecipientFieldOptions {
  error?: string;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

function describeExternalRecipients([first, ...others]: Recipient[]): string | null {
  if (!first) return null;
  return others.length === 0
    ? `${first.address} is outside your organization.`
    : `${others.length + 1} recipients are outside your organization.`;
}

export function RecipientRow({ error, autoFocus, trailing, ...options }: RecipientRowProps) {
  const field = useRecipientField(options);
  const inputRef = useRef<NativeTextInput>(null);
  const [menuRecipient, setMenuRecipient] = useState<Recipient | null>(null);
  const label = LABELS[options.field];
  const isExternal = ({ address }: Recipient) => isExternalAddress(address, options.userAddress);
  const externalNote = describeExternalRecipients(field.recipients.filter(isExternal));

  function editRecipient(recipient: Recipient) {
    field.editRecipient(recipient);
    inputRef.current?.focus();
  }

  return (
    <FieldRow
      label={label}
      trailing={trailing}
      footer={
        <>
          <ContactSuggestions contacts={field.suggestions} onSelect={field.selectSuggestion} />
          {error && <FieldNote message={error} />}
          {externalNote && <FieldNote tone="warning" icon="globe-outline" message={externalNote} />}
        </>
      }
    >
      <View style={styles.chips}>
        {field.recipients.map((recipient) => (
          <View key={recipient.address} style={styles.chip}>
            <RecipientChip
              recipient={recipient}
              isExternal={isExternal(recipient)}
              onPress={() => setMenuRecipient(recipient)}
            />
          </View>
        ))}
        <TextInput
          ref={inputRef}
          aria-label={label}
          variant="row"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={autoFocus}
          value={field.text}
          onChangeText={field.changeText}
          onKeyPress={({ nativeEvent }) => field.handleKey(nativeEvent.key)}
          onSubmitEditing={field.submitText}
          onBlur={field.leaveField}
          style={[styles.input, field.text !== '' && styles.filledInput]}
        />
      </View>
      {menuRecipient && (
        <ActionMenu
          isVisible
          title={menuRecipient.name || 'Recipient'}
          subtitle={menuRecipient.address}
          onClose={() => setMenuRecipient(null)}
          actions={[
            { label: 'Edit', icon: 'create-outline', onPress: () => editRecipient(menuRecipient) },
            {
              label: 'Remove',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => field.removeRecipient(menuRecipient),
            },
          ]}
        />
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingVertical: 3 },
  chip: { maxWidth: '100%', minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  input: { flexGrow: 1, width: 24, minHeight: MIN_TARGET_SIZE },
  filledInput: { width: 160 },
});
