import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { createSimulator, type SimulatorOptions } from '../../../../dev/simulator/createSimulator';
import { createLocalOptions, openClient } from '../driverHarness';

/** Creates a simulated njsPC host whose responses a test can edit. */
export function createInterceptedHost(simulatorOptions?: SimulatorOptions) {
  const simulator = createSimulator(simulatorOptions);
  const editors = new Map<string, (response: AxiosResponse) => void>();
  const writes: { path: string; body: unknown }[] = [];
  const adapter: AxiosAdapter = async (config) => {
    const path = new URL(config.url ?? '').pathname;
    if (config.method !== 'get') {
      writes.push({ path, body: JSON.parse(config.data) });
    }
    const response = await simulator.httpAdapter(config);
    editors.get(path)?.(response);
    return response;
  };
  const editResponse = (path: string, edit: (response: AxiosResponse) => void) => editors.set(path, edit);
  const editJson = (path: string, edit: (json: ReturnType<typeof JSON.parse>) => void) =>
    editResponse(path, (response) => {
      const json = JSON.parse(response.data);
      edit(json);
      response.data = JSON.stringify(json);
    });
  const options = createLocalOptions(simulator, 'njspc', { http: axios.create({ adapter }) });
  return { simulator, options, writes, editResponse, editJson };
}

export async function openInterceptedHost(simulatorOptions?: SimulatorOptions) {
  const host = createInterceptedHost(simulatorOptions);
  return { ...host, ...(await openClient(host.options)) };
}
