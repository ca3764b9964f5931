import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextInput } from '@/components/common';
import { fontFamilies } from '@/constants/typography';
import type { UpdateContent } from '@/hooks/compose/useDraftContent';
import type { DraftContent, RecipientField } from '@/types/compose';
import type { DraftErrors } from '@/utils/compose/draftValidation';

import { FIELD_ROW_HEIGHT, FieldNote, FieldRow } from './FieldRow';
import { RecipientRow } from './RecipientRow';

const COPY_FIELDS: RecipientField[] = ['cc', 'bcc'];

interface ComposeFieldsProps {
  content: DraftContent;
  errors: DraftErrors;
  userAddress: string;
  updateContent: UpdateContent;
  onSubjectSubmit: () => void;
}

/** To, Cc, Bcc and Subject. A field that holds a recipient cannot be hidden. */
export function ComposeFields({ errors, onSubjectSubmit, ...rowProps }: ComposeFieldsProps) {
  const { content, updateContent } = rowProps;
  const listFilledFields = () =>
    COPY_FIELDS.filter(
      (field) => content.recipients[field].length > 0 || content.recipientInputs[field] !== '',
    );
  const [visibleFields, setVisibleFields] = useState(listFilledFields);
  const isExpanded = visibleFields.length === COPY_FIELDS.length;
  const canToggle = listFilledFields().length < COPY_FIELDS.length;

  return (
    <View>
      <RecipientRow
        {...rowProps}
        field="to"
        error={errors.to}
        autoFocus={content.recipients.to.length === 0}
        trailing={
          canToggle && (
            <IconButton
              variant="muted"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={isExpanded ? 'Hide Cc and Bcc' : 'Show Cc and Bcc'}
              onPress={() => setVisibleFields(isExpanded ? listFilledFields() : COPY_FIELDS)}
            />
          )
        }
      />
      {visibleFields.map((field) => (
        <RecipientRow key={field} {...rowProps} field={field} error={errors[field]} />
      ))}
      <FieldRow label="Subject" footer={errors.subject && <FieldNote message={errors.subject} />}>
        <TextInput
          aria-label="Subject"
          variant="row"
          enterKeyHint="next"
          value={content.subject}
          onChangeText={(subject) => updateContent(() => ({ subject }))}
          onSubmitEditing={onSubjectSubmit}
          style={styles.subject}
        />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { minHeight: FIELD_ROW_HEIGHT, fontFamily: fontFamilies.medium },
});
