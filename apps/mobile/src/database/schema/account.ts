import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MailConnection, Profile } from '@/types/feed';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<Profile>().notNull(),
});

export const mailConnections = sqliteTable('mail_connections', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<MailConnection>().notNull(),
});
