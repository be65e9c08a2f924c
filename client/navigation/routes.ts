import type { BodyKind } from '@shared/domain/controllerState';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Dashboard: undefined;
  Circuits: undefined;
  Schedules: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ConnectionSetup: undefined;
  BodyDetail: { body: BodyKind };
  History: undefined;
  Equipment: undefined;
  CircuitAssignment: { role: 'spaJets' | 'poolLights' };
  ScheduleEditor: { scheduleId?: number };
  Clock: undefined;
  Reminders: undefined;
  ConnectionLog: undefined;
  Legal: undefined;
  WatchAccess: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() by declaration merging
    interface RootParamList extends StackParamList {}
  }
}
