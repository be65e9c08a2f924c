import { createServices } from '@/services/createServices';
import type { Platform } from '@/services/Platform';
import type { TcpSocket } from '@shared/controller/transport';

/** Starts the app's services on `platform`. After `forceQuit` they reach no storage, notifier or adapter. */
export function launchProcess(platform: Platform) {
  let isRunning = true;
  const sockets: TcpSocket[] = [];
  const createPendingPromise = () => new Promise<never>(() => undefined);
  const guardMethods = <Module extends object>(module: Module): Module =>
    new Proxy(module, {
      get: (_module, name) =>
        isRunning ? (Reflect.get(module, name) as () => unknown).bind(module) : createPendingPromise,
    });

  const services = createServices({
    ...platform,
    storage: guardMethods(platform.storage),
    secureStorage: guardMethods(platform.secureStorage),
    notifier: guardMethods(platform.notifier),
    http: new Proxy(platform.http, {
      get: (http, name) =>
        !isRunning && name === 'request' ? createPendingPromise : Reflect.get(http, name),
    }),
    checkLocalNetworkPermission: () => platform.checkLocalNetworkPermission(),
    async connectTcp(...connectArguments) {
      const socket = await (isRunning ? platform.connectTcp(...connectArguments) : createPendingPromise());
      sockets.push(socket);
      return socket;
    },
  });
  const forceQuit = () => {
    if (isRunning) {
      isRunning = false;
      services.dispose();
      sockets.forEach((socket) => socket.close());
    }
  };
  return { services, forceQuit };
}
