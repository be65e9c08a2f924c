import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const WITH_TIMEZONE = { withTimezone: true };

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  lastSignInAt: timestamp('last_sign_in_at', WITH_TIMEZONE).notNull().defaultNow(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    codeHash: text('code_hash').primaryKey(),
    emailHash: text('email_hash').notNull(),
    /** The client that requested the code. */
    clientHash: text('client_hash').notNull().default(''),
    /** The attempts of that client. */
    attemptCount: integer('attempt_count').notNull().default(0),
    expiresAt: timestamp('expires_at', WITH_TIMEZONE).notNull(),
  },
  (table) => [index('sign_in_codes_email_hash_index').on(table.emailHash)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp('last_used_at', WITH_TIMEZONE).notNull().defaultNow(),
    /** Increases with each revocation by the account, which so cancels a link whose login is in progress. */
    revocationCount: integer('revocation_count').notNull().default(0),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
);

/** Revoking a link deletes its row. */
export const watchLinks = pgTable('watch_links', {
  id: uuid('id').primaryKey(),
  accountId: uuid('account_id')
    .notNull()
    .unique()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  tokenHash: text('token_hash').notNull().unique(),
  /** The system name, the password and the adapter id. */
  encryptedCredentials: text('encrypted_credentials').notNull(),
  encryptedSettings: text('encrypted_settings').notNull(),
  /** Increases with each verified update of the credentials. */
  credentialsVersion: integer('credentials_version').notNull().default(1),
  isPasswordRejected: boolean('is_password_rejected').notNull().default(false),
  linkedAt: timestamp('linked_at', WITH_TIMEZONE).notNull().defaultNow(),
  lastContactAt: timestamp('last_contact_at', WITH_TIMEZONE),
  /** The latest `sentAt` for each command key. */
  commandTimes: jsonb('command_times').$type<Record<string, number>>().notNull().default({}),
});

/** rate-limiter-flexible requires these columns, in this order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
