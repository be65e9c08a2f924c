import type { Theme } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import { use } from 'react';

export function useTheme(): Theme {
  return use(ThemeContext);
}
