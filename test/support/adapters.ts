import { NJSPC_CONFIG } from './seedStorage';

/**
 * The rows of a `describe.each` that runs on both adapters: a name, the config changes that select it, and the offset
 * from a simulator circuit id to the adapter's.
 */
export const ADAPTERS = [
  ['ScreenLogic', {}, 0],
  ['njsPC', NJSPC_CONFIG, -499],
] as const;
