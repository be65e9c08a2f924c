import { and, eq, exists, getTableColumns, notLike, or, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { watchSettingsSchema, type WatchSettings } from '../../../shared/domain/watch/watchState';
import type { AccountSession } from '../auth/AccountRepository';
import type { Cipher } from '../crypto/Cipher';
import { createToken, hashToken } from '../crypto/tokens';
import type { Database } from '../db/database';
import { sessions, watchLinks } from '../db/schema';
import { pinnedCredentialsSchema, type CreatedLink, type PinnedCredentials } from './schemas';

export type LinkRow = typeof watchLinks.$inferSelect;
type LinkIdentity = Pick<LinkRow, 'id' | 'accountId'>;

const ENCRYPTED_COLUMNS = ['encryptedCredentials', 'encryptedSettings'] as const;
type EncryptedColumn = (typeof ENCRYPTED_COLUMNS)[number];

/** Stores links. Each encrypted value is bound to its account, link and column, so it is useless in another. */
export class LinkRepository {
  /** Prepared once, because every relay request runs it. */
  private readonly selectByTokenHash;

  constructor(
    private readonly db: Database,
    private readonly cipher: Cipher,
  ) {
    this.selectByTokenHash = db
      .select()
      .from(watchLinks)
      .where(eq(watchLinks.tokenHash, sql.placeholder('tokenHash')))
      .prepare('select_link_by_token_hash');
  }

  async findByTokenHash(tokenHash: string): Promise<LinkRow | undefined> {
    const [link] = await this.selectByTokenHash.execute({ tokenHash });
    return link;
  }

  findById(linkId: string): Promise<LinkRow | undefined> {
    return this.findOne(eq(watchLinks.id, linkId));
  }

  findByAccount(accountId: string): Promise<LinkRow | undefined> {
    return this.findOne(eq(watchLinks.accountId, accountId));
  }

  /**
   * Overwrites the account's previous link. Returns undefined, and changes nothing, when `session` has ended or its
   * account has revoked since the authentication. The lock makes a concurrent sign-out or revocation wait.
   */
  async replaceLink(
    session: AccountSession,
    credentials: PinnedCredentials,
    settings: WatchSettings,
  ): Promise<CreatedLink | undefined> {
    const identity = { id: randomUUID(), accountId: session.accountId };
    const relayToken = createToken();
    const row: LinkRow = {
      ...identity,
      tokenHash: hashToken(relayToken),
      encryptedCredentials: this.encrypt(identity, 'encryptedCredentials', credentials),
      encryptedSettings: this.encrypt(identity, 'encryptedSettings', settings),
      credentialsVersion: 1,
      isPasswordRejected: false,
      linkedAt: new Date(),
      lastContactAt: null,
      commandTimes: {},
    };
    const values = Object.entries(getTableColumns(watchLinks)).map(([name, column]) =>
      sql.param(row[name as keyof LinkRow], column),
    );
    const isSessionUnchanged = and(
      eq(sessions.tokenHash, session.tokenHash),
      eq(sessions.revocationCount, session.revocationCount),
    );
    const { rowCount } = await this.db
      .insert(watchLinks)
      .select(sql`select ${sql.join(values, sql`, `)} from ${sessions} where ${isSessionUnchanged} for share`)
      .onConflictDoUpdate({ target: watchLinks.accountId, set: row });
    return rowCount === 1 ? { linkId: row.id, relayToken } : undefined;
  }

  /** Returns false when the link no longer exists. */
  async updateLink(
    link: LinkIdentity,
    { credentials, settings }: { credentials?: PinnedCredentials; settings?: WatchSettings },
  ): Promise<boolean> {
    const { rowCount } = await this.db
      .update(watchLinks)
      .set({
        ...(settings && { encryptedSettings: this.encrypt(link, 'encryptedSettings', settings) }),
        ...(credentials && {
          encryptedCredentials: this.encrypt(link, 'encryptedCredentials', credentials),
          credentialsVersion: sql`${watchLinks.credentialsVersion} + 1`,
          isPasswordRejected: false,
        }),
      })
      .where(eq(watchLinks.id, link.id));
    return rowCount === 1;
  }

  /**
   * If `linkId` is undefined or names the account's link, cancels any `replaceLink` of an earlier request and deletes
   * the link. Returns the deleted link.
   */
  async deleteLink(accountId: string, linkId?: string): Promise<LinkRow | undefined> {
    const isLink = and(eq(watchLinks.accountId, accountId), linkId ? eq(watchLinks.id, linkId) : undefined);
    const isNamed = linkId ? exists(this.db.select().from(watchLinks).where(isLink)) : undefined;
    await this.db
      .update(sessions)
      .set({ revocationCount: sql`${sessions.revocationCount} + 1` })
      .where(and(eq(sessions.accountId, accountId), isNamed));
    const [link] = await this.db.delete(watchLinks).where(isLink).returning();
    return link;
  }

  /** Stores `sentAt` for `commandKey` unless a later one is stored. Returns undefined when the link is revoked. */
  async recordCommand(linkId: string, commandKey: string, sentAt: number): Promise<LinkRow | undefined> {
    const { commandTimes } = watchLinks;
    const latestSentAt = sql`greatest((${commandTimes} ->> ${commandKey}::text)::numeric, ${sentAt})`;
    const [link] = await this.db
      .update(watchLinks)
      .set({ commandTimes: sql`${commandTimes} || jsonb_build_object(${commandKey}::text, ${latestSentAt})` })
      .where(eq(watchLinks.id, linkId))
      .returning();
    return link;
  }

  /** Has no effect when newer credentials have been stored since `link` was read. */
  async recordPasswordRejection({ id, credentialsVersion }: LinkRow): Promise<void> {
    await this.db
      .update(watchLinks)
      .set({ isPasswordRejected: true })
      .where(and(eq(watchLinks.id, id), eq(watchLinks.credentialsVersion, credentialsVersion)));
  }

  async recordContact(linkId: string): Promise<void> {
    await this.db.update(watchLinks).set({ lastContactAt: new Date() }).where(eq(watchLinks.id, linkId));
  }

  decryptCredentials(link: LinkRow): PinnedCredentials {
    return pinnedCredentialsSchema.parse(this.decrypt(link, 'encryptedCredentials'));
  }

  decryptSettings(link: LinkRow): WatchSettings {
    return watchSettingsSchema.parse(this.decrypt(link, 'encryptedSettings'));
  }

  /** Encrypts again, with the current key, every value that is under another. */
  async rotateKeys(logger: Logger): Promise<void> {
    const pattern = `${this.cipher.currentPrefix}%`;
    const links = await this.db
      .select()
      .from(watchLinks)
      .where(or(...ENCRYPTED_COLUMNS.map((column) => notLike(watchLinks[column], pattern))));
    let failureCount = 0;
    for (const link of links) {
      await this.reencryptLink(link).catch((error: unknown) => {
        failureCount += 1;
        logger.error({ error, linkId: link.id }, 'A link could not be encrypted with the current key');
      });
    }
    logger.info({ linkCount: links.length, failureCount }, 'Key rotation finished');
  }

  private async reencryptLink(link: LinkRow): Promise<void> {
    for (const column of ENCRYPTED_COLUMNS) {
      // The condition on the previous envelope preserves a concurrent update.
      await this.db
        .update(watchLinks)
        .set({ [column]: this.encrypt(link, column, this.decrypt(link, column)) })
        .where(and(eq(watchLinks.id, link.id), eq(watchLinks[column], link[column])));
    }
  }

  private async findOne(condition: SQL): Promise<LinkRow | undefined> {
    const [link] = await this.db.select().from(watchLinks).where(condition);
    return link;
  }

  private encrypt(link: LinkIdentity, column: EncryptedColumn, value: unknown): string {
    return this.cipher.encrypt(JSON.stringify(value), getAssociatedData(link, column));
  }

  private decrypt(link: LinkRow, column: EncryptedColumn): unknown {
    return JSON.parse(this.cipher.decrypt(link[column], getAssociatedData(link, column)));
  }
}

function getAssociatedData({ accountId, id }: LinkIdentity, column: EncryptedColumn): string {
  return `${accountId}/${id}/${column}`;
}
