import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { UNUSED_CUTOFF, type Database } from './database';
import { accounts, rateLimits, sessions, signInCodes, watchLinks } from './schema';

/** Deletes expired codes and counters, and the sessions, links and accounts that have been unused for a year. */
export async function purgeExpiredRows(db: Database): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await db.delete(sessions).where(lt(sessions.lastUsedAt, UNUSED_CUTOFF));
  await db
    .delete(watchLinks)
    .where(lt(sql`coalesce(${watchLinks.lastContactAt}, ${watchLinks.linkedAt})`, UNUSED_CUTOFF));
  await db
    .delete(accounts)
    .where(
      and(
        lt(accounts.lastSignInAt, UNUSED_CUTOFF),
        notExists(db.select().from(sessions).where(eq(sessions.accountId, accounts.id))),
        notExists(db.select().from(watchLinks).where(eq(watchLinks.accountId, accounts.id))),
      ),
    );
}
