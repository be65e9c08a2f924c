import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ThemeOverrideContext } from '@/context/ThemeOverrideContext';
import { use } from 'react';
import { useColorScheme } from 'react-native';

export function useTheme(): Theme {
  const deviceTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return use(ThemeOverrideContext) ?? deviceTheme;
}
