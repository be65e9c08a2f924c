import { request } from '@playwright/test';
import { PREVIEW_URL } from '../../dev/launch/expoCommand';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Builds the preview's bundle before the first test, and reports a build error once instead of in every test. */
export default async function warmBundle() {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await client.get('/', { headers: { accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`${PREVIEW_URL} does not serve the preview: its page has no script`);
  }
  const response = await client.get(bundlePath.replaceAll('&amp;', '&'));
  if (!response.ok()) {
    throw new Error(`The preview does not build: ${(await response.text()).slice(0, 1500)}`);
  }
  await client.dispose();
}
