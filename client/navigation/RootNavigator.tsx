import type { Theme } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement {
  const { events, stores } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();

  useEffect(() => {
    const showDashboard = (): void => {
      if (stores.config.getState().config && navigationRef.isReady()) {
        navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
      }
    };
    events.on('notificationTapped', showDashboard);
    return () => void events.off('notificationTapped', showDashboard);
  }, [events, stores, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <StackNavigator />
    </NavigationContainer>
  );
}

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
