import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from './ThemeContext';

export function DeviceThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}
