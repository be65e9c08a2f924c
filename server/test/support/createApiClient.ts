import type supertest from 'supertest';
import { CIRCUIT, type Simulator } from '../../../dev/simulator/createSimulator';
import type { ReceivedMail } from '../../dev/mailSink';
import { DEFAULT_WATCH_SETTINGS } from '../../dev/spawnDevServer';

export const EMAIL = 'owner@example.com';
export const OTHER_EMAIL = 'neighbour@example.com';
export const LIGHTS_ON = { version: 1, type: 'setControl', controlId: String(CIRCUIT.poolLight), isOn: true };

export const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

export function createApiClient(http: supertest.Agent, mails: ReceivedMail[], simulator: Simulator) {
  const send = (method: 'get' | 'post' | 'put' | 'delete', path: string, token: string, body?: object) =>
    http[method](path).auth(token, { type: 'bearer' }).send(body);
  const getCredentials = () => ({ systemName: simulator.systemName, password: simulator.settings.password });

  const requestCode = async (email = EMAIL) => {
    await http.post('/auth/code').send({ email }).expect(204);
    return String(mails.at(-1)?.code);
  };
  const verifyCode = (code: string, email = EMAIL) => http.post('/auth/verify').send({ email, code });
  const signIn = async (email = EMAIL): Promise<string> =>
    (await verifyCode(await requestCode(email), email).expect(200)).body.accountToken;
  const postLink = (accountToken: string, overrides = {}) =>
    send('post', '/watch/link', accountToken, {
      credentials: getCredentials(),
      settings: DEFAULT_WATCH_SETTINGS,
      ...overrides,
    });

  return {
    getCredentials,
    requestCode,
    verifyCode,
    signIn,
    postLink,
    tryPassword: (accountToken: string, password: string) =>
      postLink(accountToken, { credentials: { ...getCredentials(), password } }),
    createLink: async (email = EMAIL, overrides = {}) => {
      const accountToken = await signIn(email);
      const { body } = await postLink(accountToken, overrides).expect(201);
      return { accountToken, linkId: body.linkId as string, relayToken: body.relayToken as string };
    },
    getLink: (accountToken: string) => send('get', '/watch/link', accountToken),
    putLink: (accountToken: string, body: object) => send('put', '/watch/link', accountToken, body),
    revokeLink: (accountToken: string, linkId?: string) =>
      send('delete', '/watch/link', accountToken).query({ linkId }),
    signOut: (accountToken: string) => send('post', '/auth/sign-out', accountToken),
    deleteAccount: (accountToken: string) => send('delete', '/account', accountToken),
    readState: (relayToken: string) => send('get', '/relay/state', relayToken),
    sendCommand: (relayToken: string, command: object = LIGHTS_ON) =>
      send('post', '/relay/command', relayToken, { sentAt: Date.now(), ...command }),
  };
}

/** Returns "200", or the status and the error code, such as "401 unauthorized". */
export function summarizeReply({ status, body }: supertest.Response) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}

/** Makes `count` requests one after another, and summarizes the replies. */
export async function repeatRequest(
  count: number,
  request: (index: number) => PromiseLike<supertest.Response>,
) {
  const summaries: string[] = [];
  for (let index = 0; index < count; index += 1) {
    summaries.push(summarizeReply(await request(index)));
  }
  return summaries;
}

export function findControl(state: { readings: { controls: { controlId: string }[] } }, circuitId: number) {
  return state.readings.controls.find(({ controlId }) => controlId === String(circuitId));
}
