import { and, eq, gt, sql } from 'drizzle-orm';
import { createToken, hashToken } from '../crypto/tokens';
import { UNUSED_CUTOFF, type Database } from '../db/database';
import { accounts, sessions } from '../db/schema';
import { ApiError } from '../http/ApiError';

export interface AccountSession {
  accountId: string;
  email: string;
  tokenHash: string;
  /** The value at authentication. */
  revocationCount: number;
}

export class AccountRepository {
  constructor(private readonly db: Database) {}

  /** Creates the account at its first sign-in. Returns the account token. */
  async createSession(email: string): Promise<string> {
    const accountToken = createToken();
    const account = this.db.$with('account').as(
      this.db
        .insert(accounts)
        .values({ email })
        .onConflictDoUpdate({ target: accounts.email, set: { lastSignInAt: sql`now()` } })
        .returning({ id: accounts.id }),
    );
    await this.db
      .with(account)
      .insert(sessions)
      .values({ tokenHash: hashToken(accountToken), accountId: sql`(select id from ${account})` });
    return accountToken;
  }

  /** Extends the session. Throws 'unauthorized'. */
  async authenticate(accountToken: string): Promise<AccountSession> {
    const tokenHash = hashToken(accountToken);
    const [session] = await this.db
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .from(accounts)
      .where(
        and(
          eq(sessions.tokenHash, tokenHash),
          gt(sessions.lastUsedAt, UNUSED_CUTOFF),
          eq(accounts.id, sessions.accountId),
        ),
      )
      .returning({
        accountId: accounts.id,
        email: accounts.email,
        revocationCount: sessions.revocationCount,
      });
    if (!session) {
      throw new ApiError('unauthorized', 'The account token is unknown or expired');
    }
    return { ...session, tokenHash };
  }

  async deleteSession(accountToken: string): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.tokenHash, hashToken(accountToken)));
  }

  /** The foreign keys delete the account's sessions and link with it. */
  async deleteAccount(accountId: string): Promise<void> {
    await this.db.delete(accounts).where(eq(accounts.id, accountId));
  }
}
