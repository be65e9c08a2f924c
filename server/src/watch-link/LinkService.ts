import type { AccountSession } from '../auth/AccountRepository';
import { ApiError } from '../http/ApiError';
import { createMemoryCounters } from '../http/RateLimit';
import type { ConnectionPool } from '../relay/ConnectionPool';
import type { LinkRepository, LinkRow } from './LinkRepository';
import type { LoginVerifier } from './LoginVerifier';
import type { CreatedLink, CreateLinkRequest, Link, UpdateLinkRequest } from './schemas';

export interface Requester extends AccountSession {
  clientNetwork: string;
}

/** What an account can do with its one link. */
export class LinkService {
  private readonly getStatusCounter = createMemoryCounters({
    name: 'statusReadsByNetwork',
    maxCount: 60,
    windowSeconds: 60,
  });

  constructor(
    private readonly links: LinkRepository,
    private readonly verifier: LoginVerifier,
    private readonly connections: ConnectionPool,
  ) {}

  async getLink(accountId: string): Promise<Link | null> {
    const link = await this.links.findByAccount(accountId);
    if (!link) {
      return null;
    }
    return {
      linkId: link.id,
      linkedAt: link.linkedAt.toISOString(),
      lastContactAt: link.lastContactAt?.toISOString() ?? null,
      isPasswordRejected: link.isPasswordRejected,
    };
  }

  /** Needs no session, so that a phone that has signed out learns whether its link still works. */
  async isLinkActive(linkId: string, clientNetwork: string): Promise<boolean> {
    await this.getStatusCounter(clientNetwork).consume();
    return (await this.links.findById(linkId)) !== undefined;
  }

  /** The previous link keeps working unless the login succeeds. */
  async createLink(request: CreateLinkRequest, requester: Requester): Promise<CreatedLink> {
    const previousLink = await this.links.findByAccount(requester.accountId);
    const credentials = await this.verifier.verifyLogin({
      credentials: request.credentials,
      expectedAdapterId: request.adapterId ?? null,
      email: requester.email,
      clientNetwork: requester.clientNetwork,
      isLinkedSystem: this.getSystemName(previousLink) === request.credentials.systemName,
    });
    const createdLink = await this.links.replaceLink(requester, credentials, request.settings);
    if (!createdLink) {
      throw new ApiError('linkCancelled', 'A revocation or a sign-out arrived during the login');
    }
    if (previousLink) {
      this.connections.close(previousLink.tokenHash);
    }
    return createdLink;
  }

  /** Credentials must open the adapter that was seen at linking. Nothing is stored when they do not. */
  async updateLink(request: UpdateLinkRequest, requester: Requester): Promise<void> {
    const { linkId, settings } = request;
    const link = await this.links.findByAccount(requester.accountId);
    if (link?.id !== linkId) {
      throw createLinkNotFoundError(linkId);
    }
    const { adapterId, systemName } = this.links.decryptCredentials(link);
    const credentials =
      request.credentials &&
      (await this.verifier.verifyLogin({
        credentials: request.credentials,
        expectedAdapterId: adapterId,
        email: requester.email,
        clientNetwork: requester.clientNetwork,
        isLinkedSystem: systemName === request.credentials.systemName,
      }));
    if (!(await this.links.updateLink(link, { credentials, settings }))) {
      throw createLinkNotFoundError(linkId);
    }
  }

  /** With `linkId`, a delayed request cannot revoke a newer link. Succeeds when there is nothing to revoke. */
  async revokeLink(accountId: string, linkId?: string): Promise<void> {
    const deletedLink = await this.links.deleteLink(accountId, linkId);
    if (deletedLink) {
      this.connections.close(deletedLink.tokenHash);
    }
  }

  /** Returns undefined for a link whose key is lost, so that its owner can still replace it. */
  private getSystemName(link: LinkRow | undefined): string | undefined {
    try {
      return link && this.links.decryptCredentials(link).systemName;
    } catch {
      return undefined;
    }
  }
}

function createLinkNotFoundError(linkId: string): ApiError {
  return new ApiError('linkNotFound', `linkId ${linkId} is not the link of this account`);
}
