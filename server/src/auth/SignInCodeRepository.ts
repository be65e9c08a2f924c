import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../shared/domain/input/signIn';
import type { KeyedHash } from '../crypto/keyedHash';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import { ApiError } from '../http/ApiError';

const MAX_ATTEMPT_COUNT = 5;

/** A guess is compared with this many codes at most, so requesting more does not improve its odds. */
const MAX_CANDIDATE_COUNT = 3;

export interface ClientCode {
  email: string;
  code: string;
  /** The client that requests or enters the code. */
  clientNetwork: string;
}

/**
 * Only the client that requested a code can replace it or use up its attempts, so a stranger cannot void it. Any
 * client can redeem it, because a phone may change networks while its owner reads the mail.
 */
export class SignInCodeRepository {
  constructor(
    private readonly db: Database,
    private readonly hash: KeyedHash,
  ) {}

  async insertCode(clientCode: ClientCode): Promise<void> {
    const row = {
      ...this.getHashes(clientCode),
      attemptCount: 0,
      expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`,
    };
    await this.db
      .insert(signInCodes)
      .values(row)
      .onConflictDoUpdate({ target: signInCodes.codeHash, set: row });
  }

  async deleteCode(clientCode: ClientCode): Promise<void> {
    await this.db.delete(signInCodes).where(eq(signInCodes.codeHash, this.getHashes(clientCode).codeHash));
  }

  /** Deletes the codes that the same client requested for the same address before `clientCode`. */
  async deleteEarlierCodes(clientCode: ClientCode): Promise<void> {
    const { emailHash, codeHash, clientHash } = this.getHashes(clientCode);
    const expiry = this.db
      .select({ expiresAt: signInCodes.expiresAt })
      .from(signInCodes)
      .where(eq(signInCodes.codeHash, codeHash));
    await this.db
      .delete(signInCodes)
      .where(
        and(
          eq(signInCodes.emailHash, emailHash),
          eq(signInCodes.clientHash, clientHash),
          lt(signInCodes.expiresAt, expiry),
        ),
      );
  }

  /**
   * Deletes every code of the address, or throws 'wrongCode' or 'codeExpired'. Each statement is atomic, so
   * concurrent requests can neither exceed the attempts nor both redeem the code.
   */
  async redeemCode(clientCode: ClientCode): Promise<void> {
    const { emailHash, codeHash, clientHash } = this.getHashes(clientCode);
    const isForEmail = eq(signInCodes.emailHash, emailHash);
    const isOwn = sql`(${eq(signInCodes.clientHash, clientHash)})`;
    const isValid = and(
      gt(signInCodes.expiresAt, sql`now()`),
      lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
    );
    const candidateHashes = this.db
      .select({ codeHash: signInCodes.codeHash })
      .from(signInCodes)
      .where(and(isForEmail, isValid))
      .orderBy(desc(isOwn), desc(signInCodes.expiresAt))
      .limit(MAX_CANDIDATE_COUNT);
    const candidates = await this.db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + ${isOwn}::integer` })
      .where(and(inArray(signInCodes.codeHash, candidateHashes), isValid))
      .returning();
    const isMatch = (row: { codeHash: string }): boolean => row.codeHash === codeHash;
    if (candidates.length > 0 && !candidates.some(isMatch)) {
      throw new ApiError('wrongCode', 'code: Differs from the latest mailed code', { field: 'code' });
    }
    const isRedeemed =
      candidates.some(isMatch) &&
      (await this.db.delete(signInCodes).where(isForEmail).returning()).some(isMatch);
    if (!isRedeemed) {
      const message = `code: Expired, already used or tried ${MAX_ATTEMPT_COUNT} times`;
      throw new ApiError('codeExpired', message, { field: 'code' });
    }
  }

  private getHashes({
    email,
    code,
    clientNetwork,
  }: ClientCode): Record<'emailHash' | 'codeHash' | 'clientHash', string> {
    return {
      emailHash: this.hash('email', email),
      codeHash: this.hash('code', email, code),
      clientHash: this.hash('client', email, clientNetwork),
    };
  }
}
