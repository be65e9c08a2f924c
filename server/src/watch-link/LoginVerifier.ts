import { toControllerError } from '../../../shared/controller/ControllerError';
import { ApiError } from '../http/ApiError';
import { DAY_SECONDS, HOUR_SECONDS, type CreateRateLimit, type RateLimit } from '../http/RateLimit';
import { toAdapterApiError, type OpenAdapter } from '../relay/adapterAccess';
import type { Credentials, PinnedCredentials } from './schemas';

export interface Requester {
  accountId: string;
  clientNetwork: string;
}

/** Logs in to an adapter once, under limits that make the server useless for guessing passwords. */
export class LoginVerifier {
  private readonly loginsByAccount: RateLimit;
  private readonly loginsByNetwork: RateLimit;
  private readonly rejectionsBySystem: RateLimit;

  constructor(
    private readonly openAdapter: OpenAdapter,
    createLimit: CreateRateLimit,
  ) {
    this.loginsByAccount = createLimit({
      name: 'loginsByAccount',
      maxCount: 15,
      windowSeconds: HOUR_SECONDS,
    });
    this.loginsByNetwork = createLimit({
      name: 'loginsByNetwork',
      maxCount: 40,
      windowSeconds: HOUR_SECONDS,
    });
    this.rejectionsBySystem = createLimit({
      name: 'rejectionsBySystem',
      maxCount: 5,
      windowSeconds: DAY_SECONDS,
    });
  }

  /** Returns `credentials` with the id of the adapter that accepted them. */
  async verifyLogin(
    credentials: Credentials,
    expectedAdapterId: string | null,
    { accountId, clientNetwork }: Requester,
  ): Promise<PinnedCredentials> {
    await this.loginsByNetwork.consume(clientNetwork);
    await this.loginsByAccount.consume(accountId);
    const adapterId = await this.rejectionsBySystem.countFailures(
      credentials.systemName,
      (error) => error instanceof ApiError && error.code === 'passwordRejected',
      () => this.logIn(credentials, expectedAdapterId),
    );
    return { ...credentials, adapterId };
  }

  private async logIn(credentials: Credentials, adapterId: string | null): Promise<string> {
    try {
      const { client } = await this.openAdapter({ ...credentials, adapterId }, new AbortController().signal);
      client.close();
      return client.adapter.adapterId;
    } catch (error) {
      throw toAdapterApiError(toControllerError(error, 'offline').code);
    }
  }
}
