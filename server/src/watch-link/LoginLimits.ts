import { getMailbox } from '../auth/mailbox';
import { hasErrorCode, type ApiErrorCode } from '../http/ApiError';
import {
  consumeCounters,
  countFailure,
  DAY_SECONDS,
  HOUR_SECONDS,
  type Counter,
  type GetCounter,
} from '../http/RateLimit';
import type { Credentials } from './schemas';

const LOGINS_BY_MAILBOX = { name: 'loginsByMailbox', maxCount: 15, windowSeconds: HOUR_SECONDS };
const LOGINS_BY_CLIENT = { name: 'loginsByNetwork', maxCount: 40, windowSeconds: HOUR_SECONDS };
const REJECTIONS_BY_SYSTEM = { name: 'rejectionsBySystem', maxCount: 100, windowSeconds: DAY_SECONDS };

// A requester is either a mailbox or a client. Each has its own count.
const SYSTEMS_BY_REQUESTER = { name: 'systemsByRequester', maxCount: 10, windowSeconds: DAY_SECONDS };
const REJECTIONS_BY_REQUESTER = { name: 'rejectionsByRequester', maxCount: 5, windowSeconds: DAY_SECONDS };

/** Remembers which guesses have failed, and refuses none. */
const FAILED_GUESSES = { name: 'failedGuesses', maxCount: 1, windowSeconds: DAY_SECONDS };

export interface LoginAttempt {
  credentials: Credentials;
  expectedAdapterId: string | null;
  email: string;
  clientNetwork: string;
  /** The account's link already has this system name. */
  isLinkedSystem: boolean;
}

interface GuessLimit {
  /** The earlier failures of the same guess. */
  failures: Counter;
  counters: Counter[];
  failureCodes: ApiErrorCode[];
}

/** Makes the server useless for guessing system names and passwords, without letting a guesser block the owner. */
export class LoginLimits {
  constructor(private readonly getCounter: GetCounter) {}

  /** Runs `logIn`, or throws 'rateLimited'. */
  async runLogin<Result>(attempt: LoginAttempt, logIn: () => Promise<Result>): Promise<Result> {
    const { getCounter } = this;
    const { credentials, clientNetwork, isLinkedSystem } = attempt;
    const { systemName, password } = credentials;
    const mailbox = getMailbox(attempt.email);
    // An account has proved its access to its linked system, so the counters that strangers share do not apply.
    const selectShared = (...counters: Counter[]): Counter[] => (isLinkedSystem ? [] : counters);

    const systemLimit: GuessLimit = {
      failures: getCounter(FAILED_GUESSES, mailbox, systemName),
      counters: selectShared(
        getCounter(SYSTEMS_BY_REQUESTER, mailbox),
        getCounter(SYSTEMS_BY_REQUESTER, clientNetwork),
      ),
      failureCodes: ['passwordRejected', 'remoteNotConfigured', 'adapterMismatch', 'adapterUnreachable'],
    };
    const passwordLimit: GuessLimit = {
      failures: getCounter(FAILED_GUESSES, mailbox, systemName, password),
      counters: [
        getCounter(REJECTIONS_BY_REQUESTER, systemName, mailbox),
        ...selectShared(
          getCounter(REJECTIONS_BY_REQUESTER, systemName, clientNetwork),
          getCounter(REJECTIONS_BY_SYSTEM, systemName),
        ),
      ],
      failureCodes: ['passwordRejected'],
    };
    await consumeCounters([
      getCounter(LOGINS_BY_MAILBOX, mailbox),
      ...selectShared(getCounter(LOGINS_BY_CLIENT, clientNetwork)),
    ]);
    return countNewGuess(systemLimit, () => countNewGuess(passwordLimit, logIn));
  }
}

/** Counts a guess at its first failure only. Repeating it is allowed, since the owner may have fixed the adapter. */
async function countNewGuess<Result>(limit: GuessLimit, guess: () => Promise<Result>): Promise<Result> {
  if (!(await limit.failures.isZero())) {
    return guess();
  }
  const isFailure = (error: unknown): boolean => hasErrorCode(error, ...limit.failureCodes);
  try {
    return await countFailure(limit.counters, isFailure, guess);
  } catch (error) {
    if (isFailure(error)) {
      await limit.failures.increment();
    }
    throw error;
  }
}
