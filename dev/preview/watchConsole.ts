import type { FakeWatchSession } from './watchSession';

/** Lets the simulator's console play the watch. A message in either direction is "<request id> <JSON>". */
export function connectWatchConsole(session: FakeWatchSession, simulatorUrl: string): void {
  const webSocket = new WebSocket(`${simulatorUrl.replace(/^http/, 'ws')}/panels/watch?phone`);
  webSocket.onmessage = async (event) => {
    const [, requestId, json] = /^(\d+) (.*)$/.exec(String(event.data)) ?? [];
    webSocket.send(`${requestId} ${await session.sendRequest(json)}`);
  };
}
