import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Header, Screen } from '@/components/common';
import { TextField, UnsavedChangesDialog } from '@/components/forms';
import { spacing } from '@/constants/layout';
import { MAX_SIGNATURE_LENGTH, useSignatureForm } from '@/hooks/compose/useSignatureForm';
import type { RootScreenProps } from '@/navigation/types';

export function SignatureScreen({ navigation }: RootScreenProps<'Signature'>) {
  const form = useSignatureForm();

  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  return (
    <Screen
      isScrollable
      header={<Header title="Signature" onBack={navigation.goBack} />}
      footer={
        <Button label="Save" isDisabled={!form.hasUnsavedText} onPress={() => void form.save()} />
      }
    >
      <View style={styles.form}>
        <TextField
          multiline
          label="Your signature"
          placeholder={form.placeholder}
          hint="Ends each message that you write in Clearday. Leave it empty for none."
          maxLength={MAX_SIGNATURE_LENGTH}
          value={form.signature}
          error={form.error}
          onChangeText={form.changeSignature}
          style={styles.signature}
        />
      </View>
      <UnsavedChangesDialog
        hasUnsavedChanges={form.hasUnsavedText}
        title="Discard your changes?"
        message="Your signature hasn’t been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: spacing.sm },
  signature: { minHeight: 160 },
});
