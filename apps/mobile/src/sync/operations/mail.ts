import { chunk } from 'es-toolkit';

import { ignoreNotFound } from '@/services/apiError';
import { deleteSenderRule, patchEmails, putSenderRule } from '@/services/mailService';
import type { EmailItem, SenderRule } from '@/types/feed';
import type { EmailFields, EmailUpdate } from '@/types/mail';
import { formatCount } from '@/utils/text';

import type { Operation } from '../operation';

const MAX_IDS_PER_REQUEST = 1000;

/** Adds what the server changes along with `fields`. */
function predictFields(fields: EmailFields): Partial<EmailItem> {
  return {
    ...(fields.handled && { isRead: true, snoozedUntil: null }),
    ...(fields.triage && { triageSource: 'user' }),
    ...fields,
  };
}

export const updateEmailsOperation: Operation<EmailUpdate, EmailItem[]> = {
  type: 'updateEmails',
  describe: ({ emailIds }) => `Update ${formatCount(emailIds.length, 'message')}`,
  getEntityKeys: ({ emailIds }) => emailIds.map((id) => `email:${id}`),
  getLocalChanges: ({ emailIds, fields }) =>
    emailIds.map((id) => ({
      resource: 'emails',
      id,
      type: 'update',
      fields: predictFields(fields),
    })),
  async send({ http }, { emailIds, fields }) {
    const emails: EmailItem[] = [];
    for (const batchIds of chunk(emailIds, MAX_IDS_PER_REQUEST)) {
      emails.push(...(await patchEmails(http, { emailIds: batchIds, fields })));
    }
    return emails;
  },
  getServerChanges: (emails) => ({ emails }),
};

export const saveSenderRuleOperation: Operation<SenderRule, SenderRule> = {
  type: 'saveSenderRule',
  describe: ({ id }) => `Save the rule for ${id}`,
  getEntityKeys: ({ id }) => [`senderRule:${id}`],
  getLocalChanges: (rule) => [
    { resource: 'senderRules', id: rule.id, type: 'insert', record: rule },
    { resource: 'senderRules', id: rule.id, type: 'update', fields: { triage: rule.triage } },
  ],
  send: ({ http }, rule) => putSenderRule(http, rule),
  getServerChanges: (rule) => ({ senderRules: [rule] }),
};

export const deleteSenderRuleOperation: Operation<{ address: string }> = {
  type: 'deleteSenderRule',
  describe: ({ address }) => `Delete the rule for ${address}`,
  getEntityKeys: ({ address }) => [`senderRule:${address}`],
  getLocalChanges: ({ address }) => [{ resource: 'senderRules', id: address, type: 'delete' }],
  send: ({ http }, { address }) => ignoreNotFound(deleteSenderRule(http, address)),
};

export const mailOperations: Operation<unknown>[] = [
  updateEmailsOperation,
  saveSenderRuleOperation,
  deleteSenderRuleOperation,
];
