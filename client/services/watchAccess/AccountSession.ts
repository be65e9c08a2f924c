import type { Secret } from '@/stores/Persistence';
import type { WatchAccessStore } from '@/stores/watchAccessStore';
import type { ApiSchemas, ServerApi } from './ServerApi';
import { hasErrorCode, ServerError } from './ServerError';

/** Keeps the account token in the keychain, and records when the server no longer accepts it. */
export class AccountSession {
  constructor(
    private readonly accountToken: Secret,
    private readonly store: WatchAccessStore,
    private readonly api: ServerApi,
  ) {}

  isActive(): boolean {
    return this.store.getState().account?.isSessionExpired === false;
  }

  async start(session: ApiSchemas['Session']): Promise<void> {
    await this.accountToken.write(session.accountToken);
    this.store.setState({ account: { email: session.email, isSessionExpired: false } });
  }

  /** Runs `request` with the account token. A missing or refused token marks the session as expired. */
  async authorize<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
    const { account } = this.store.getState();
    try {
      // A backup restored to another phone holds the store but not the keychain entry.
      const token = await this.accountToken.read();
      if (token === null) {
        throw new ServerError('unauthorized', 'The keychain holds no account token');
      }
      return await request(token);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && account && account === this.store.getState().account) {
        this.store.setState({ account: { ...account, isSessionExpired: true } });
      }
      throw error;
    }
  }

  async signOut(): Promise<void> {
    const token = await this.accountToken.read();
    await this.accountToken.remove();
    this.store.setState({ account: null });
    if (token !== null) {
      // The only copy of the token is deleted, so a session that the server could not end is unusable.
      this.api.signOut(token).catch(() => undefined);
    }
  }
}
