import type { DraftContent, Recipient, RecipientField } from '@/types/compose';
import { commitRecipientInput } from '@/utils/compose/draftContent';
import { isRecipientInputComplete, parseRecipients } from '@/utils/compose/parseRecipients';
import { isValidAddress } from '@/utils/compose/recipients';

import { useContactSuggestions } from './useContactSuggestions';
import type { UpdateContent } from './useDraftContent';

export interface RecipientFieldOptions {
  field: RecipientField;
  content: DraftContent;
  userAddress: string;
  updateContent: UpdateContent;
}

export function useRecipientField({
  field,
  content,
  userAddress,
  updateContent,
}: RecipientFieldOptions) {
  const recipients = content.recipients[field];
  const text = content.recipientInputs[field];
  const suggestions = useContactSuggestions(text, recipients, userAddress);
  const isTypedAddress = isValidAddress(text.trim());

  function setText(nextText: string): void {
    updateContent(({ recipientInputs }) => ({
      recipientInputs: { ...recipientInputs, [field]: nextText },
    }));
  }

  function commitRecipients(addedRecipients: Recipient[]): void {
    updateContent((current) => commitRecipientInput(current, field, addedRecipients));
  }

  function commitText(): void {
    if (text !== '') commitRecipients(parseRecipients(text));
  }

  function removeRecipient({ address }: Recipient): void {
    updateContent((current) => ({
      recipients: {
        ...current.recipients,
        [field]: current.recipients[field].filter((recipient) => recipient.address !== address),
      },
    }));
  }

  return {
    recipients,
    text,
    suggestions,
    removeRecipient,
    selectSuggestion: (contact: Recipient) => commitRecipients([contact]),
    changeText(nextText: string): void {
      if (isRecipientInputComplete(text, nextText)) commitRecipients(parseRecipients(nextText));
      else setText(nextText);
    },
    /** Completes part of a name to the first suggestion. */
    submitText(): void {
      if (suggestions.length > 0 && !isTypedAddress) commitRecipients(suggestions.slice(0, 1));
      else commitText();
    },
    /** Part of a name stays, since the user may have left the input to tap its suggestion. */
    leaveField(): void {
      if (suggestions.length === 0 || isTypedAddress) commitText();
    },
    handleKey(key: string): void {
      const lastRecipient = recipients.at(-1);
      if (key === 'Backspace' && text === '' && lastRecipient) removeRecipient(lastRecipient);
    },
    editRecipient(recipient: Recipient): void {
      commitText();
      removeRecipient(recipient);
      setText(recipient.address);
    },
  };
}
