import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../shared/domain/input/signIn';
import type { Language } from '../../../shared/domain/language';
import type { KeyedHash } from '../crypto/keyedHash';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import { ApiError } from '../http/ApiError';
import { DAY_SECONDS, HOUR_SECONDS, type CreateRateLimit, type RateLimit } from '../http/RateLimit';
import type { CodeMailer } from './CodeMailer';

const MAX_ATTEMPT_COUNT = 5;

/** Mails and checks sign-in codes. It never reads the accounts, so no reply can reveal whether one exists. */
export class SignInCodes {
  private readonly sendsByEmail: RateLimit;
  private readonly sendsByNetwork: RateLimit;
  private readonly attemptsByNetwork: RateLimit;
  private readonly wrongCodesByEmail: RateLimit;

  constructor(
    private readonly db: Database,
    private readonly hash: KeyedHash,
    private readonly mailer: CodeMailer,
    createLimit: CreateRateLimit,
  ) {
    this.sendsByEmail = createLimit({ name: 'sendsByEmail', maxCount: 5, windowSeconds: HOUR_SECONDS });
    this.sendsByNetwork = createLimit({ name: 'sendsByNetwork', maxCount: 30, windowSeconds: HOUR_SECONDS });
    this.attemptsByNetwork = createLimit({
      name: 'attemptsByNetwork',
      maxCount: 60,
      windowSeconds: HOUR_SECONDS,
    });
    this.wrongCodesByEmail = createLimit({
      name: 'wrongCodesByEmail',
      maxCount: 15,
      windowSeconds: DAY_SECONDS,
    });
  }

  async sendCode(email: string, language: Language, clientNetwork: string): Promise<void> {
    await this.sendsByNetwork.consume(clientNetwork);
    await this.sendsByEmail.consume(email);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    // The mail goes first, so that an SMTP outage leaves the previous code valid.
    try {
      await this.mailer.sendCode(email, code, language);
    } catch (error) {
      await this.sendsByEmail.refund(email);
      throw error;
    }
    const values = {
      codeHash: this.hash('code', email, code),
      attemptCount: 0,
      expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`,
    };
    await this.db
      .insert(signInCodes)
      .values({ emailHash: this.hash('email', email), ...values })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
  }

  /** Resolves once for each code. Otherwise throws 'wrongCode', 'codeExpired' or 'rateLimited'. */
  async redeemCode(email: string, code: string, clientNetwork: string): Promise<void> {
    await this.attemptsByNetwork.consume(clientNetwork);
    await this.wrongCodesByEmail.countFailures(
      email,
      (error) => error instanceof ApiError && error.code === 'wrongCode',
      () => this.attemptCode(email, code),
    );
  }

  /** Each statement is atomic, so concurrent requests can neither exceed the attempts nor both delete the code. */
  private async attemptCode(email: string, code: string): Promise<void> {
    const isForEmail = eq(signInCodes.emailHash, this.hash('email', email));
    const counted = await this.db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          isForEmail,
          gt(signInCodes.expiresAt, sql`now()`),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        ),
      );
    if (counted.rowCount === 0) {
      const message = `code: Expired, already used or tried ${MAX_ATTEMPT_COUNT} times`;
      throw new ApiError('codeExpired', message, { field: 'code' });
    }
    const deleted = await this.db
      .delete(signInCodes)
      .where(and(isForEmail, eq(signInCodes.codeHash, this.hash('code', email, code))));
    if (deleted.rowCount === 0) {
      throw new ApiError('wrongCode', 'code: Differs from the latest mailed code', { field: 'code' });
    }
  }
}
