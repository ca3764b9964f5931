import { useState } from 'react';
import type { InputModeOptions } from 'react-native';

import { countCharacters, formatNumber } from '@/utils/text';
import { Dialog } from '@/components/common';
import { TextField } from './TextField';

interface PromptDialogProps {
  isVisible: boolean;
  title: string;
  label: string;
  initialValue?: string;
  placeholder?: string;
  inputMode?: InputModeOptions;
  maxLength?: number;
  isMultiline?: boolean;
  confirmLabel?: string;
  /** Returns an error message for invalid text. Empty and overlong text never reach it. */
  validate?: (text: string) => string | undefined;
  /** Receives the trimmed text. */
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

/** Starts from `initialValue` each time that it becomes visible. */
export function PromptDialog({ isVisible, ...props }: PromptDialogProps) {
  return isVisible ? <VisiblePromptDialog {...props} /> : null;
}

function VisiblePromptDialog({
  title,
  label,
  initialValue = '',
  placeholder,
  inputMode = 'text',
  maxLength,
  isMultiline = false,
  confirmLabel = 'Save',
  validate,
  onSubmit,
  onCancel,
}: Omit<PromptDialogProps, 'isVisible'>) {
  const [text, setText] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const trimmedText = text.trim();

  function findError() {
    if (trimmedText === '') return 'This can’t be empty.';
    if (maxLength !== undefined && countCharacters(trimmedText) > maxLength) {
      return `Use at most ${formatNumber(maxLength)} characters.`;
    }
    return validate?.(trimmedText);
  }

  function submitText() {
    setWasSubmitted(true);
    if (findError() === undefined) onSubmit(trimmedText);
  }

  return (
    <Dialog
      isVisible
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={submitText}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        autoCapitalize={inputMode === 'text' ? 'sentences' : 'none'}
        label={label}
        value={text}
        placeholder={placeholder}
        inputMode={inputMode}
        maxLength={maxLength}
        multiline={isMultiline}
        error={wasSubmitted ? findError() : undefined}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
    </Dialog>
  );
}
