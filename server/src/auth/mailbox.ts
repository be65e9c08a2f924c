const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns one value for all aliases of `email`: it drops a `+` suffix, and the dots that Gmail ignores. */
export function getMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const name = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}
