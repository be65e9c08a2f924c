import { NJSPC_CONFIG } from './seedStorage';

/** The rows of a `describe.each` that runs on both adapters: a name and the config changes that select it. */
export const ADAPTERS = [
  ['ScreenLogic', {}],
  ['njsPC', NJSPC_CONFIG],
] as const;
