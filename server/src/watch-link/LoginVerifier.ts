import { toControllerError } from '../../../shared/controller/ControllerError';
import { toAdapterApiError, type OpenAdapter } from '../relay/adapterAccess';
import type { LoginAttempt, LoginLimits } from './LoginLimits';
import type { PinnedCredentials } from './schemas';

/** Logs in to an adapter once, to verify credentials before they are stored. */
export class LoginVerifier {
  /** Keyed by the JSON of the attempt. */
  private readonly runningLogins = new Map<string, Promise<PinnedCredentials>>();

  constructor(
    private readonly openAdapter: OpenAdapter,
    private readonly limits: LoginLimits,
  ) {}

  /** Returns the credentials with the id of the adapter that accepted them. Equal concurrent attempts share a login. */
  verifyLogin(attempt: LoginAttempt): Promise<PinnedCredentials> {
    const key = JSON.stringify(attempt);
    const login =
      this.runningLogins.get(key) ??
      this.limits.runLogin(attempt, () => this.logIn(attempt)).finally(() => this.runningLogins.delete(key));
    this.runningLogins.set(key, login);
    return login;
  }

  private async logIn({ credentials, expectedAdapterId }: LoginAttempt): Promise<PinnedCredentials> {
    try {
      const { client } = await this.openAdapter(
        { ...credentials, adapterId: expectedAdapterId },
        new AbortController().signal,
      );
      client.close();
      return { ...credentials, adapterId: client.adapter.adapterId };
    } catch (error) {
      throw toAdapterApiError(toControllerError(error, 'offline').code);
    }
  }
}
