import type { Theme } from '@/constants/theme';
import { createContext } from 'react';

/** Replaces the device's theme for a subtree. */
export const ThemeOverrideContext = createContext<Theme | null>(null);
