import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCreateInviteMutation } from '@/store/teamApi';
import { getAccountErrorMessage } from '@/utils/accountErrors';
import { parseRecipients } from '@/utils/compose/parseRecipients';
import { isValidAddress } from '@/utils/compose/recipients';

import { useToast } from './useToast';

const INVALID_EMAIL_MESSAGE = 'Enter one email address, like name@company.com.';

/** Also accepts "Name <address>", which is what Outlook copies. */
function extractAddress(text: string): string {
  const addresses = parseRecipients(text).map(({ address }) => address.toLowerCase());
  return addresses.join(', ');
}

const inviteSchema = z.object({
  email: z.string().transform(extractAddress).refine(isValidAddress, INVALID_EMAIL_MESSAGE),
  role: z.enum(['member', 'admin']),
});

export function useInviteForm(onInvited: () => void) {
  const { showToast } = useToast();
  const [createInvite, { isLoading }] = useCreateInviteMutation();
  const { control, handleSubmit, setError } = useForm<z.infer<typeof inviteSchema>>({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: '', role: 'member' },
  });

  const submit = handleSubmit(async (invite) => {
    const { error } = await createInvite(invite);
    if (error) {
      const isInvalid = 'status' in error && error.status === 422;
      setError('email', {
        message: isInvalid ? INVALID_EMAIL_MESSAGE : getAccountErrorMessage(error),
      });
      return;
    }
    showToast({ message: `Invited ${invite.email}` });
    onInvited();
  });

  return { control, submit, isSending: isLoading };
}
