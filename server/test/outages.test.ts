import { describe, expect, it } from 'vitest';
import { runAdminStatement } from '../dev/devDatabase';
import { EMAIL, repeatRequest, summarizeReply } from './support/createApiClient';
import { startTestServer, type TestServer } from './support/startTestServer';

async function setDatabaseAvailable({ databaseName }: TestServer, isAvailable: boolean) {
  await runAdminStatement(`alter database ${databaseName} allow_connections ${isAvailable}`);
  await runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
}

describe('a database outage', () => {
  it('gives 503 for every kind of request, and never 401', async () => {
    const server = await startTestServer();
    const { accountToken, relayToken } = await server.createLink();
    await setDatabaseAvailable(server, false);

    const replies = await Promise.all([
      server.http.get('/health'),
      server.http.post('/auth/code').send({ email: EMAIL }),
      server.verifyCode('000000'),
      server.getLink(accountToken),
      server.readState(relayToken),
    ]);

    expect(replies.map(summarizeReply)).toEqual(Array(5).fill('503 databaseUnavailable'));
  });

  it('prevents a write whose link cannot be checked', async () => {
    const server = await startTestServer();
    const { relayToken } = await server.createLink();
    server.simulator.setFault('latency');
    const reply = server.sendCommand(relayToken).then(summarizeReply);
    await expect.poll(() => server.simulator.network.openSocketCount).toBe(1);

    await setDatabaseAvailable(server, false);

    expect(await reply).toBe('503 databaseUnavailable');
    expect(server.simulator.log.writes).toEqual([]);
  });

  it('ends without a restart', async () => {
    const server = await startTestServer();
    await setDatabaseAvailable(server, false);
    await server.http.get('/health').expect(503);
    await setDatabaseAvailable(server, true);
    await expect.poll(async () => (await server.http.get('/health')).body).toEqual({ status: 'ok' });
  });
});

describe('an SMTP outage', () => {
  it('gives 503, and does not use up the limit of the email', async () => {
    const { http, smtp } = await startTestServer();
    const requestCode = () => http.post('/auth/code').send({ email: EMAIL });
    smtp.isRefusing = true;
    expect(await repeatRequest(6, requestCode)).toEqual(Array(6).fill('503 mailUnavailable'));
    smtp.isRefusing = false;
    expect(summarizeReply(await requestCode())).toBe('204');
  });

  it('leaves the previous code valid', async () => {
    const server = await startTestServer();
    const code = await server.requestCode();
    server.smtp.isRefusing = true;
    await server.http.post('/auth/code').send({ email: EMAIL }).expect(503);
    expect(summarizeReply(await server.verifyCode(code))).toBe('200');
  });
});

describe('an adapter outage', () => {
  async function startWithAdapterDown() {
    const server = await startTestServer();
    const { relayToken } = await server.createLink();
    await server.readState(relayToken).expect(200);
    server.simulator.setFault('resetAfterLookup');
    server.simulator.dropConnections();
    return { ...server, relayToken };
  }

  it('gives 502 rather than the last state', async () => {
    const { readState, relayToken } = await startWithAdapterDown();
    expect(summarizeReply(await readState(relayToken))).toBe('502 adapterUnreachable');
  });

  it('ends by itself, without replaying a refused command', async () => {
    const { readState, sendCommand, relayToken, simulator } = await startWithAdapterDown();
    expect(summarizeReply(await sendCommand(relayToken))).toBe('502 adapterUnreachable');
    simulator.clearFault('resetAfterLookup');
    await expect.poll(() => readState(relayToken).then(summarizeReply), { interval: 250 }).toBe('200');
    expect(simulator.log.writes).toEqual([]);
  });
});
