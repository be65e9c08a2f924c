import { describe, expect, it } from 'vitest';
import { EMAIL, getWrongCode, OTHER_EMAIL, repeatRequest, summarizeReply } from './support/createApiClient';
import { startProxiedServer, startTestServer } from './support/startTestServer';

describe('a sign-in code', () => {
  it('is exchanged for an account token', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    expect((await server.getLink(accountToken)).body).toEqual({ link: null });
  });

  it.each([
    ['en', 'Your Warmside sign-in code', 'expires in 10 minutes'],
    ['fr', 'Votre code de connexion Warmside', 'Il ne sert qu’une fois'],
    ['es', 'Tu código de acceso de Warmside', 'iniciar sesión'],
  ])('is mailed in language %s', async (language, subject, text) => {
    const { http, smtp } = await startTestServer();
    await http.post('/auth/code').send({ email: EMAIL, language });
    expect(smtp.mails).toMatchObject([{ recipients: [EMAIL], subject, text: expect.stringContaining(text) }]);
  });

  it('accepts the email and the code as people type them', async () => {
    const server = await startTestServer();
    const code = await server.requestCode(' Owner@Example. com ');
    const { body } = await server.verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`, 'OWNER@example.com');
    expect(body.email).toBe(EMAIL);
  });

  it('works once under concurrent requests', async () => {
    const server = await startTestServer();
    const code = await server.requestCode();
    const replies = await Promise.all(Array.from({ length: 10 }, () => server.verifyCode(code)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each([
    ['9 minutes', '200'],
    ['10 minutes', '400 codeExpired'],
  ])('after %s gives %s', async (age, expected) => {
    const server = await startTestServer();
    const code = await server.requestCode();
    await server.query(`update sign_in_codes set expires_at = expires_at - interval '${age}'`);
    expect(summarizeReply(await server.verifyCode(code))).toBe(expected);
  });

  it.each([
    [4, '200'],
    [5, '400 codeExpired'],
  ])('after %i wrong attempts gives %s', async (attemptCount, expected) => {
    const server = await startTestServer();
    const code = await server.requestCode();
    await repeatRequest(attemptCount, () => server.verifyCode(getWrongCode(code)));
    expect(summarizeReply(await server.verifyCode(code))).toBe(expected);
  });

  it('is compared five times at most under concurrent requests', async () => {
    const server = await startTestServer();
    const wrongCode = getWrongCode(await server.requestCode());
    const replies = await Promise.all(Array.from({ length: 12 }, () => server.verifyCode(wrongCode)));
    expect(replies.map(summarizeReply).filter((summary) => summary === '400 wrongCode')).toHaveLength(5);
  });

  it('is replaced by the next one', async () => {
    const server = await startTestServer();
    await server.requestCode();
    const code = await server.requestCode();
    expect(await server.query('select * from sign_in_codes')).toHaveLength(1);
    expect(summarizeReply(await server.verifyCode(code))).toBe('200');
  });

  it('works after the phone has changed networks', async () => {
    const { createProxiedClient } = await startProxiedServer();
    const code = await createProxiedClient(1).requestCode();
    expect(summarizeReply(await createProxiedClient(2).verifyCode(code))).toBe('200');
  });

  it('does not sign in another address', async () => {
    const server = await startTestServer();
    const code = await server.requestCode();
    expect(summarizeReply(await server.verifyCode(code, OTHER_EMAIL))).toBe('400 codeExpired');
  });

  it('gets the same replies whether or not the account exists', async () => {
    const server = await startTestServer();
    await server.signIn(EMAIL);
    const attemptWrongCode = async (email: string) =>
      (await server.verifyCode(getWrongCode(await server.requestCode(email)), email)).body;
    expect(await attemptWrongCode(EMAIL)).toEqual(await attemptWrongCode(OTHER_EMAIL));
  });
});

describe('a session', () => {
  it("ends at sign-out, while the account's other sessions continue", async () => {
    const server = await startTestServer();
    const [firstToken, secondToken] = [await server.signIn(), await server.signIn()];
    await server.signOut(firstToken).expect(204);
    expect(summarizeReply(await server.getLink(firstToken))).toBe('401 unauthorized');
    expect(summarizeReply(await server.getLink(secondToken))).toBe('200');
  });

  it('expires after a year without use', async () => {
    const server = await startTestServer();
    const accountToken = await server.signIn();
    await server.query("update sessions set last_used_at = now() - interval '367 days'");
    expect(summarizeReply(await server.getLink(accountToken))).toBe('401 unauthorized');
  });
});
