import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { join } from 'node:path';
import { WebSocketServer, type WebSocket } from 'ws';
import { BRIDGE_PATH } from '../bridge/messages';
import type { Simulator } from '../createSimulator';
import type { HttpResponse } from '../network/createAxiosAdapter';
import type { SimulatorPorts } from '../ports';
import { buildConsoleState, consoleActionSchema, runConsoleAction } from './consoleApi';
import { readBody } from './forwarders';
import { isHostAllowed, isSameMachine, isSameOrigin } from './requestOrigin';
import { serveBridge } from './serveBridge';

const MAX_MESSAGE_BYTES = 1_000_000;
const CONTENT_SECURITY_POLICY = "default-src 'self'; img-src data:; frame-ancestors 'none'";

/** An extra section of the console, with a WebSocket at `/panels/<name>`. */
export interface ConsolePanel {
  name: string;
  title: string;
  /** A browser ES module whose default export receives the section's content element. */
  scriptFile: string;
  handleWebSocket(webSocket: WebSocket, searchParams: URLSearchParams): void;
}

export interface ConsoleOptions {
  /** The directory of the page's files. Without it, only the API and the bridge are served. */
  pageDirectory?: string;
  panels?: ConsolePanel[];
}

function listFiles({
  pageDirectory,
  panels = [],
}: ConsoleOptions): Map<string, { file: string; type: string }> {
  const files = new Map(
    panels.map(({ name, scriptFile }) => [`/panels/${name}.js`, { file: scriptFile, type: 'javascript' }]),
  );
  if (pageDirectory) {
    files.set('/', { file: join(pageDirectory, 'index.html'), type: 'html' });
    files.set('/console.css', { file: join(pageDirectory, 'console.css'), type: 'css' });
    files.set('/console.js', { file: join(pageDirectory, 'console.js'), type: 'javascript' });
  }
  return files;
}

function createTextResponse(status: number, body: string): HttpResponse {
  return { status, contentType: 'text/plain; charset=utf-8', body };
}

/** Serves the console page, its API, the bridge and the WebSockets of `options.panels`. */
export function createConsoleServer(
  simulator: Simulator,
  ports: SimulatorPorts,
  options: ConsoleOptions,
): Server {
  const { panels = [] } = options;
  const files = listFiles(options);

  function createStateResponse(): HttpResponse {
    const state = {
      ...buildConsoleState(simulator),
      panels: panels.map(({ name, title }) => ({ name, title })),
    };
    return { status: 200, contentType: 'application/json', body: JSON.stringify(state) };
  }

  async function answerRequest(request: IncomingMessage): Promise<HttpResponse> {
    const { method, url = '', headers } = request;
    if (!isHostAllowed(headers) || !isSameOrigin(headers)) {
      return createTextResponse(403, `origin ${headers.origin} may not use host ${headers.host}`);
    }
    if (method === 'POST' && url === '/api/actions') {
      runConsoleAction(simulator, consoleActionSchema.parse(JSON.parse(await readBody(request))));
      return createStateResponse();
    }
    if (method === 'GET' && url === '/api/state') {
      return createStateResponse();
    }
    const entry = method === 'GET' ? files.get(url) : undefined;
    return entry
      ? {
          status: 200,
          contentType: `text/${entry.type}; charset=utf-8`,
          body: await readFile(entry.file, 'utf8'),
        }
      : createTextResponse(404, `no route for ${method} ${url}`);
  }

  const server = createServer(async (request, response) => {
    const { status, contentType, body } = await answerRequest(request).catch((error: Error) =>
      createTextResponse(400, error.message),
    );
    response.writeHead(status, {
      'Content-Type': contentType,
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'no-store',
    });
    response.end(body);
  });

  const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  server.on('upgrade', (request, socket, head) => {
    const [path, query] = (request.url ?? '').split('?');
    const panel = panels.find(({ name }) => path === `/panels/${name}`);
    if (
      !isHostAllowed(request.headers) ||
      !isSameMachine(request.headers) ||
      (!panel && path !== BRIDGE_PATH)
    ) {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      webSocket.on('error', () => webSocket.terminate());
      if (panel) {
        panel.handleWebSocket(webSocket, new URLSearchParams(query));
      } else {
        serveBridge(simulator, ports, webSocket);
      }
    });
  });
  return server;
}
