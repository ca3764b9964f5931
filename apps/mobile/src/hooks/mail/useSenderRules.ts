import { useToast } from '@/hooks/useToast';
import {
  useDeleteSenderRuleMutation,
  useListSenderRulesQuery,
  useSaveSenderRuleMutation,
} from '@/store/mailApi';
import type { EmailPreview, TriageGroup } from '@/types/mail';
import { TRIAGE_LABELS } from '@/utils/mail/threads';

export function useSenderRules() {
  const { data: rules } = useListSenderRulesQuery();
  const [saveSenderRule] = useSaveSenderRuleMutation();
  const [deleteSenderRule] = useDeleteSenderRuleMutation();
  const { showToast, showUndoToast } = useToast();

  async function saveRule({ name, address }: EmailPreview['contact'], triage: TriageGroup) {
    const { error } = await saveSenderRule({ id: address.toLowerCase(), senderName: name, triage });
    if (!error) showToast({ message: `Mail from ${name} now goes to ${TRIAGE_LABELS[triage]}` });
  }

  async function deleteRule(address: string) {
    const { data: writeId } = await deleteSenderRule(address);
    if (writeId !== undefined) showUndoToast('Rule deleted', writeId);
  }

  return { rules, saveRule, deleteRule };
}
