import { LIGHT_THEME, type Theme } from '@/constants/theme';
import { createContext } from 'react';

/** DeviceThemeProvider provides the device's theme; a subtree may provide another. */
export const ThemeContext = createContext<Theme>(LIGHT_THEME);
