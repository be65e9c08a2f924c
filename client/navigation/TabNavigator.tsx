import { Icon, type IconName } from '@/components/Icon';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { CircuitsScreen } from '@/screens/Circuits/CircuitsScreen';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';
import { SchedulesScreen } from '@/screens/Schedules/SchedulesScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParamList } from './routes';
import { TabScope } from './TabScope';
import { useTabBarOptions } from './useTabBarOptions';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'home',
  Circuits: 'material:toggle-switch-outline',
  Schedules: 'calendar',
  Settings: 'settings',
};

export function TabNavigator(): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarOptions = useTabBarOptions();
  return (
    <Tab.Navigator
      screenLayout={({ route, children }) => <TabScope routeKey={route.key}>{children}</TabScope>}
      screenOptions={({ route }) => ({
        ...tabBarOptions,
        headerShown: false,
        title: t(`routes.${route.name}`),
        // The library's default label on iOS appends "tab, 1 of 4" in English only.
        tabBarAccessibilityLabel: t(`routes.${route.name}`),
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} size={24} color={color} />,
        sceneStyle: { paddingTop: insets.top },
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Circuits" component={CircuitsScreen} />
      <Tab.Screen name="Schedules" component={SchedulesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
