import type { Services } from '@/services/createServices';

/** Saves the current addresses again with `password`, as Connection setup does when no adapter has answered. */
export function resaveSettings({ setup, stores }: Services, { password = '', isAdapterChange = false }) {
  const { mode, localHost, localPort, systemName } = stores.config.getState().config;
  return setup.saveSettings(
    { mode, localHost, localPort, systemName, password },
    { adapter: null, isAdapterChange },
  );
}
