import type { StoredValue } from '@/database/storedValues';

/** When this device last completed a mailbox sync, in epoch milliseconds. */
export const LAST_MAIL_SYNC_AT: StoredValue<number | null> = {
  key: 'lastMailSyncAt',
  defaultValue: null,
};

export const ARE_NOTIFICATIONS_ENABLED: StoredValue<boolean> = {
  key: 'areNotificationsEnabled',
  defaultValue: false,
};
