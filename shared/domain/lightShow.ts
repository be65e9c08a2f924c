import { z } from 'zod';

export const LIGHT_COLORS = ['white', 'blue', 'green', 'red', 'magenta'] as const;
export const LIGHT_SEQUENCES = ['party', 'romance', 'caribbean', 'american', 'sunset', 'royal'] as const;

/** A fixed colour or a colour sequence. It applies to all colour lights at once. */
export const lightShowSchema = z.enum([...LIGHT_COLORS, ...LIGHT_SEQUENCES]);
export type LightShow = z.infer<typeof lightShowSchema>;
