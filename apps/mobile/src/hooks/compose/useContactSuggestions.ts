import { useMemo } from 'react';

import { useListContactsQuery } from '@/store/composeApi';
import type { Recipient } from '@/types/compose';
import { suggestContacts } from '@/utils/compose/contacts';

/** Contacts are read once the user types, so that a plain reply never pays for them. */
export function useContactSuggestions(
  text: string,
  recipients: Recipient[],
  userAddress: string,
): Recipient[] {
  const { data: contacts } = useListContactsQuery(undefined, { skip: text === '' });
  return useMemo(
    () =>
      suggestContacts(contacts ?? [], text, [
        userAddress,
        ...recipients.map(({ address }) => address),
      ]),
    [contacts, text, recipients, userAddress],
  );
}
