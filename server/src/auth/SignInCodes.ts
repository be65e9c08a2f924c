import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../../shared/domain/input/signIn';
import type { Language } from '../../../shared/domain/language';
import { ApiError, hasErrorCode } from '../http/ApiError';
import {
  consumeCounters,
  countFailure,
  DAY_SECONDS,
  HOUR_SECONDS,
  refundCounters,
  type GetCounter,
} from '../http/RateLimit';
import type { CodeMailer } from './CodeMailer';
import type { ClientCode, SignInCodeRepository } from './SignInCodeRepository';

// A limit by email alone is shared with strangers, so it is far above what one client can use.
const SENDS_BY_CLIENT = { name: 'sendsByNetwork', maxCount: 30, windowSeconds: HOUR_SECONDS };
const SENDS_BY_EMAIL_AND_CLIENT = {
  name: 'sendsByEmailAndNetwork',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};
const SENDS_BY_EMAIL = { name: 'sendsByEmail', maxCount: 100, windowSeconds: HOUR_SECONDS };
const ATTEMPTS_BY_CLIENT = { name: 'attemptsByNetwork', maxCount: 60, windowSeconds: HOUR_SECONDS };
const WRONG_CODES_BY_EMAIL_AND_CLIENT = {
  name: 'wrongCodesByEmailAndNetwork',
  maxCount: 15,
  windowSeconds: DAY_SECONDS,
};
const WRONG_CODES_BY_EMAIL = { name: 'wrongCodesByEmail', maxCount: 200, windowSeconds: DAY_SECONDS };

/** Mails and checks sign-in codes. It never reads the accounts, so no reply can reveal whether one exists. */
export class SignInCodes {
  constructor(
    private readonly codes: SignInCodeRepository,
    private readonly mailer: CodeMailer,
    private readonly getCounter: GetCounter,
  ) {}

  /** A failure uses up no limit, and leaves the previous code valid. */
  async sendCode(email: string, language: Language, clientNetwork: string): Promise<void> {
    const counters = [
      this.getCounter(SENDS_BY_CLIENT, clientNetwork),
      this.getCounter(SENDS_BY_EMAIL_AND_CLIENT, email, clientNetwork),
      this.getCounter(SENDS_BY_EMAIL, email),
    ];
    await consumeCounters(counters);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const clientCode = { email, code, clientNetwork };
    try {
      await this.deliverCode(clientCode, language);
    } catch (error) {
      await refundCounters(counters);
      throw error;
    }
    await this.codes.deleteEarlierCodes(clientCode);
  }

  /** Resolves once for each code. Otherwise throws 'wrongCode', 'codeExpired' or 'rateLimited'. */
  async redeemCode(email: string, code: string, clientNetwork: string): Promise<void> {
    await this.getCounter(ATTEMPTS_BY_CLIENT, clientNetwork).consume();
    await countFailure(
      [
        this.getCounter(WRONG_CODES_BY_EMAIL_AND_CLIENT, email, clientNetwork),
        this.getCounter(WRONG_CODES_BY_EMAIL, email),
      ],
      (error) => hasErrorCode(error, 'wrongCode'),
      () => this.codes.redeemCode({ email, code, clientNetwork }),
    );
  }

  /** The code is stored first, and kept unless its mail cannot arrive, so every code that arrives works. */
  private async deliverCode(clientCode: ClientCode, language: Language): Promise<void> {
    await this.codes.insertCode(clientCode);
    const failure = await this.mailer.sendCode(clientCode.email, clientCode.code, language);
    if (!failure) {
      return;
    }
    if (!failure.mayArrive) {
      await this.codes.deleteCode(clientCode);
    }
    throw new ApiError('mailUnavailable', 'The mail server did not accept the message', {
      cause: failure.cause,
    });
  }
}
