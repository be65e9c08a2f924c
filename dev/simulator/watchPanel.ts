import { z } from 'zod';
import { watchCommandSchema } from '../../shared/domain/watch/watchCommand';
import type { WatchState } from '../../shared/domain/watch/watchState';
import type { ConsolePanel } from './node/createConsoleServer';
import { WatchClient } from './watchClient';

/** Without `command`, the page asks for the state. */
const pageRequestSchema = z.object({
  path: z.enum(['phone', 'relay']),
  command: watchCommandSchema.optional(),
});

type PageReply = { state: WatchState; result?: string } | { error: string };

/** The console's Apple Watch section. `scriptFile` is the path of watchPanelPage.js, and the dev server listens on `serverHost`. */
export function createWatchPanel(scriptFile: string, serverHost = '127.0.0.1'): ConsolePanel {
  const client = new WatchClient(serverHost);

  async function answerPage(json: string): Promise<PageReply> {
    const { path, command } = pageRequestSchema.parse(JSON.parse(json));
    if (!command) {
      return { state: await client.readState(path) };
    }
    const { state, outcome, errorCode } = await client.sendCommand(path, command);
    return { state, result: `${command.type} by ${path}: ${outcome}${errorCode ? ` (${errorCode})` : ''}` };
  }

  return {
    name: 'watch',
    title: 'Apple Watch',
    scriptFile,
    handleWebSocket(webSocket, searchParams) {
      if (searchParams.has('phone')) {
        client.setPhoneSocket(webSocket);
        return;
      }
      webSocket.on('message', async (data) => {
        const reply = await answerPage(String(data)).catch((error: Error) => ({ error: error.message }));
        webSocket.send(JSON.stringify(reply));
      });
    },
  };
}
