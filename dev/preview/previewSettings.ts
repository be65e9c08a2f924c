import { z } from 'zod';
import { SERVER_PORT } from '../launch/ports';
import { DEFAULT_PORTS } from '../simulator/ports';

/** `npm run dev:lan` sets this to the computer's LAN address. */
const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? '127.0.0.1';

const previewSettingsSchema = z.object({
  simulatorUrl: z.url().default(`http://${DEV_HOST}:${DEFAULT_PORTS.console}`),
  serverUrl: z.url().default(`http://${DEV_HOST}:${SERVER_PORT}`),
  network: z.enum(['lan', 'otherLan', 'cellular', 'none', 'unknown']).default('lan'),
  localNetwork: z.enum(['granted', 'denied', 'unknown']).default('granted'),
  /** 'prompt' asks in a dialog, as the system does the first time. */
  notifications: z.enum(['prompt', 'granted', 'denied']).default('prompt'),
  watch: z.enum(['paired', 'unpaired', 'notInstalled', 'unsupported']).default('paired'),
});

/** What the stand-ins report. In a browser, a query parameter of the same name overrides each default. */
export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

export function readPreviewSettings(): PreviewSettings {
  return previewSettingsSchema.parse(Object.fromEntries(new URLSearchParams(globalThis.location?.search)));
}
