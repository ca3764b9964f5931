import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSendFeedbackMutation } from '@/store/feedbackApi';
import { getAccountErrorMessage } from '@/utils/accountErrors';
import { countCharacters, formatNumber } from '@/utils/text';

import { useToast } from './useToast';

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

const feedbackSchema = z.object({
  type: z.enum(['bug', 'idea', 'other']),
  text: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= MIN_FEEDBACK_LENGTH,
      `Write at least ${MIN_FEEDBACK_LENGTH} characters.`,
    )
    .refine(
      (text) => countCharacters(text) <= MAX_FEEDBACK_LENGTH,
      `Use at most ${formatNumber(MAX_FEEDBACK_LENGTH)} characters.`,
    ),
});

export function useFeedbackForm() {
  const { showToast } = useToast();
  const [sendFeedback, { error, isLoading, isSuccess, originalArgs }] = useSendFeedbackMutation();
  const { control, handleSubmit, formState } = useForm<z.infer<typeof feedbackSchema>>({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { type: 'idea', text: '' },
  });

  const submit = handleSubmit(async ({ type, text }) => {
    // A retry keeps its id, so feedback whose response was lost is stored once.
    const isRetry = originalArgs?.type === type && originalArgs.text === text;
    const id = isRetry ? originalArgs.id : randomUUID();
    const result = await sendFeedback({ id, type, text });
    if (!result.error) showToast({ message: 'Thanks for your feedback' });
  });

  return {
    control,
    submit,
    isSending: isLoading,
    isSent: isSuccess,
    hasUnsentText: Boolean(formState.dirtyFields.text) && !isSuccess,
    errorMessage: error && getAccountErrorMessage(error),
  };
}
