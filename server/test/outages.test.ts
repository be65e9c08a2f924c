import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runAdminStatement } from '../dev/devDatabase';
import { insertLinks } from '../dev/insertLinks';
import { EMAIL, repeatRequest, summarizeReply } from './support/createApiClient';
import { startLinkedServer, startTestServer, type TestServer } from './support/startTestServer';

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

describe('a locked table', () => {
  /** Returns a function that releases the lock, and waits for the statements that were queued behind it. */
  async function lockLinks({ databaseUrl }: TestServer, mode: string) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`begin; lock table watch_links in ${mode} mode`);
    return () => client.query('commit; begin; lock table watch_links; commit');
  }

  it('does not delay the refusal of a burst of new connections', async () => {
    const server = await startTestServer();
    const relayTokens = await insertLinks(server.databaseUrl, 101);
    const releaseLock = await lockLinks(server, 'access exclusive');

    const replies = relayTokens.map((relayToken) => server.readState(relayToken).then(summarizeReply));

    expect(await Promise.race(replies)).toBe('503 overloaded');
    await releaseLock();
    await Promise.all(replies);
  });

  it('keeps no backend waiting after the requests have failed', async () => {
    const server = await startLinkedServer();
    await lockLinks(server, 'access exclusive');

    await Promise.all(Array.from({ length: 10 }, () => server.readState(server.relayToken).expect(503)));

    const statement =
      "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    expect(await server.query(statement)).toEqual([]);
  });

  it('does not replace a link after answering 503', async () => {
    const server = await startLinkedServer();
    const unlock = await lockLinks(server, 'exclusive');

    await server.postLink(server.accountToken).expect(503);
    await unlock();

    expect(summarizeReply(await server.readState(server.relayToken))).toBe('200');
  });
});

describe('an SMTP outage', () => {
  it('gives 503, and uses up no limit', async () => {
    const { http, smtp } = await startTestServer();
    const requestCode = () => http.post('/auth/code').send({ email: EMAIL });
    smtp.isRefusing = true;
    expect(await repeatRequest(31, requestCode)).toEqual(Array(31).fill('503 mailUnavailable'));
    smtp.isRefusing = false;
    expect(summarizeReply(await requestCode())).toBe('204');
  });

  it('leaves the previous code valid', async () => {
    const server = await startTestServer();
    const code = await server.requestCode();
    server.smtp.isRefusing = true;
    await repeatRequest(4, () => server.http.post('/auth/code').send({ email: EMAIL }).expect(503));
    expect(summarizeReply(await server.verifyCode(code))).toBe('200');
  });
});

describe('a slow SMTP server', () => {
  /** Greets, then sends a line of its next reply twice a second without ever completing it. */
  async function startWithIncompleteReplies() {
    const smtp = createServer((socket) => {
      socket.write('220 ready\r\n');
      const timer = setInterval(() => socket.write('250-wait\r\n'), 500);
      socket
        .on('error', () => undefined)
        .on('close', () => clearInterval(timer))
        .resume();
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void smtp.close());
    const SMTP_URL = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
    return {
      ...(await startTestServer({ environment: { SMTP_URL } })),
      connection: once(smtp, 'connection'),
    };
  }

  it('does not void a code that arrives although it is acknowledged too late', async () => {
    const server = await startTestServer();
    server.smtp.acknowledgementDelayMs = 11_000;
    await server.http.post('/auth/code').send({ email: EMAIL }).expect(503);
    expect(summarizeReply(await server.verifyCode(String(server.smtp.mails[0]?.code)))).toBe('200');
  });

  it('is disconnected, and its request answered, before a shutdown times out', async () => {
    const { http, close, connection } = await startWithIncompleteReplies();
    const reply = http.post('/auth/code').send({ email: EMAIL }).then(summarizeReply);
    const [socket] = await connection;

    await close();

    expect(await reply).toBe('503 mailUnavailable');
    await expect.poll(() => socket.destroyed).toBe(true);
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
