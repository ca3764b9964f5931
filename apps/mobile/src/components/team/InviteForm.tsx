import { useController } from 'react-hook-form';

import { Button, SegmentedControl, Text } from '@/components/common';
import { TextField } from '@/components/forms';
import { useInviteForm } from '@/hooks/useInviteForm';
import { ROLE_LABELS } from '@/utils/team';

const roleOptions = [
  { value: 'member', label: ROLE_LABELS.member },
  { value: 'admin', label: ROLE_LABELS.admin },
] as const;

const roleDescriptions = {
  member: 'Members get their own assistant, inbox and notes.',
  admin: 'Admins also manage the team and see its totals.',
};

interface InviteFormProps {
  onInvited: () => void;
}

export function InviteForm({ onInvited }: InviteFormProps) {
  const { control, submit, isSending } = useInviteForm(onInvited);
  const { field: email, fieldState } = useController({ control, name: 'email' });
  const { field: role } = useController({ control, name: 'role' });

  return (
    <>
      <TextField
        label="Work email"
        placeholder="name@company.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={email.value}
        error={fieldState.error?.message}
        onChangeText={email.onChange}
      />
      <SegmentedControl
        label="Role"
        options={roleOptions}
        value={role.value}
        onChange={role.onChange}
      />
      <Text variant="caption" color="mutedText">
        {roleDescriptions[role.value]}
      </Text>
      <Button label="Send invite" isLoading={isSending} onPress={submit} />
    </>
  );
}
