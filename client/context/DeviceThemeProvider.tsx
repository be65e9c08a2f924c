import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from './ThemeContext';

export function DeviceThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // The native root view shows during a rotation and behind a screen transition.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
