import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Header, Screen, SegmentedControl } from '@/components/common';
import { TextField, UnsavedChangesDialog } from '@/components/forms';
import { spacing } from '@/constants/layout';
import { MAX_FEEDBACK_LENGTH, useFeedbackForm } from '@/hooks/useFeedbackForm';
import type { RootScreenProps } from '@/navigation/types';

const typeOptions = [
  { value: 'bug', label: 'Bug' },
  { value: 'idea', label: 'Idea' },
  { value: 'other', label: 'Other' },
] as const;

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const { control, submit, isSending, isSent, hasUnsentText, errorMessage } = useFeedbackForm();

  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [isSent, navigation]);

  return (
    <Screen
      isScrollable
      header={<Header title="Feedback" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Send feedback"
          icon="paper-plane-outline"
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      <View style={styles.form}>
        {errorMessage && <Banner isInset tone="error" message={errorMessage} />}
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <SegmentedControl
              label="Type"
              options={typeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="text"
          render={({ field, fieldState }) => (
            <TextField
              multiline
              label="Your feedback"
              placeholder="What happened, or what would make Clearday better?"
              hint="Goes to the people who run Clearday for you, with your name."
              maxLength={MAX_FEEDBACK_LENGTH}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              style={styles.text}
            />
          )}
        />
      </View>
      <UnsavedChangesDialog
        hasUnsavedChanges={hasUnsentText}
        title="Discard your feedback?"
        message="It hasn’t been sent."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.sm },
  text: { minHeight: 160 },
});
