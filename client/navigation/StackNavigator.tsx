import { TYPOGRAPHY } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { BodyDetailScreen } from '@/screens/BodyDetail/BodyDetailScreen';
import { CircuitAssignmentScreen } from '@/screens/CircuitAssignment/CircuitAssignmentScreen';
import { ClockScreen } from '@/screens/Clock/ClockScreen';
import { ConnectionLogScreen } from '@/screens/ConnectionLog/ConnectionLogScreen';
import { ConnectionSetupScreen } from '@/screens/ConnectionSetup/ConnectionSetupScreen';
import { EquipmentScreen } from '@/screens/Equipment/EquipmentScreen';
import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { RemindersScreen } from '@/screens/Reminders/RemindersScreen';
import { ScheduleEditorScreen } from '@/screens/ScheduleEditor/ScheduleEditorScreen';
import { WatchAccessScreen } from '@/screens/WatchAccess/WatchAccessScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const hasConfig = useStore(useServices().stores.config, ({ config }) => config !== null);
  const { fontSize, fontWeight } = TYPOGRAPHY.headline;
  return (
    <Stack.Navigator
      screenOptions={{
        headerTitleAlign: 'center',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.primary,
        headerStyle: { backgroundColor: colors.background },
        headerTitleStyle: { color: colors.text, fontSize, fontWeight },
      }}
    >
      {hasConfig ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ headerShown: false, title: t('appName') }}
          />
          <Stack.Screen name="BodyDetail" component={BodyDetailScreen} />
          <Stack.Screen
            name="History"
            component={HistoryScreen}
            // A finger that moves across the chart must not swipe back.
            options={{ title: t('history:title'), fullScreenGestureEnabled: false }}
          />
          <Stack.Screen
            name="Equipment"
            component={EquipmentScreen}
            options={{ title: t('equipment:title') }}
          />
          <Stack.Screen
            name="CircuitAssignment"
            component={CircuitAssignmentScreen}
            options={({ route }) => ({ title: t(`controls.${route.params.role}`) })}
          />
          <Stack.Screen
            name="ScheduleEditor"
            component={ScheduleEditorScreen}
            options={({ route }) => ({
              title: t(route.params.scheduleId === undefined ? 'routes.newSchedule' : 'routes.editSchedule'),
            })}
          />
          <Stack.Screen name="Clock" component={ClockScreen} options={{ title: t('routes.Clock') }} />
          <Stack.Screen
            name="Reminders"
            component={RemindersScreen}
            options={{ title: t('routes.Reminders') }}
          />
          <Stack.Screen
            name="ConnectionLog"
            component={ConnectionLogScreen}
            options={{ title: t('routes.ConnectionLog') }}
          />
        </>
      ) : (
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={{ headerShown: false, title: t('appName') }}
        />
      )}
      <Stack.Screen
        name="ConnectionSetup"
        component={ConnectionSetupScreen}
        options={{ title: t('routes.ConnectionSetup') }}
      />
      <Stack.Screen
        name="WatchAccess"
        component={WatchAccessScreen}
        options={{ title: t('routes.WatchAccess') }}
      />
      <Stack.Screen name="Legal" component={LegalScreen} options={{ title: t('routes.Legal') }} />
    </Stack.Navigator>
  );
}
