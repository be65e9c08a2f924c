import type { StoreApi } from 'zustand/vanilla';
import { CIRCUIT_SETTINGS_STORE } from './circuitSettingsStore';
import { CIRCUIT_STARTS_STORE } from './circuitStartsStore';
import { CLOCK_ACTIVITY_STORE, CLOCK_STORE } from './clockStore';
import { CONFIG_STORE } from './configStore';
import { CONNECTION_LOG_STORE } from './connectionLogStore';
import { CONNECTION_STORE } from './connectionStore';
import { CHEMISTRY_ALARMS_STORE, EQUIPMENT_STORE } from './equipmentStore';
import { HEATING_PRICES_STORE, HISTORY_STORE } from './historyStore';
import { KNOWN_CIRCUITS_STORE } from './knownCircuitsStore';
import { LIGHT_SHOW_ACTIVITY_STORE, LIGHT_SHOW_STORE } from './lightShowStore';
import { LOCALE_STORE } from './localeStore';
import { NOTIFICATION_PERMISSION_STORE, SCHEDULING_STATUS_STORE } from './notificationStore';
import type { Persistence } from './Persistence';
import { PREFERENCES_STORE } from './preferencesStore';
import { REMINDERS_STORE } from './remindersStore';
import { SCHEDULES_STORE, SCHEDULE_LOAD_STORE, SCHEDULE_RECOVERY_STORE } from './scheduleStore';
import { SPA_PLAN_ACTIVITY_STORE, SPA_PLAN_STORE, SPA_TIMER_STORE } from './spaPlanStore';
import { SPA_HEAT_OVERRIDE_STORE, SPA_SEQUENCE_STORE } from './spaSequenceStore';
import {
  SPA_HEATING_STORE,
  SPA_READINESS_STORE,
  SPA_READY_NOTIFICATION_STORE,
  SPA_READY_TIME_STORE,
} from './spaStore';
import { STATE_CACHE_STORE } from './stateCacheStore';
import { STORAGE_STATUS_STORE } from './storageStatusStore';
import { WATCH_ACCESS_STORE, WATCH_SYNC_STORE } from './watchAccessStore';
import { WATCH_PAIRING_STORE } from './watchPairingStore';
import { WATER_STORE } from './waterStore';
import { WRITE_REPORTING_STORE, WRITES_STORE } from './writesStore';

/** A persisted store's key here equals its `name`, unless it was renamed after a release. */
const DEFINITIONS = {
  circuitSettings: CIRCUIT_SETTINGS_STORE,
  circuitStarts: CIRCUIT_STARTS_STORE,
  clock: CLOCK_STORE,
  clockActivity: CLOCK_ACTIVITY_STORE,
  config: CONFIG_STORE,
  connection: CONNECTION_STORE,
  connectionLog: CONNECTION_LOG_STORE,
  equipment: EQUIPMENT_STORE,
  chemistryAlarms: CHEMISTRY_ALARMS_STORE,
  heatingPrices: HEATING_PRICES_STORE,
  history: HISTORY_STORE,
  knownCircuits: KNOWN_CIRCUITS_STORE,
  lightShow: LIGHT_SHOW_STORE,
  lightShowActivity: LIGHT_SHOW_ACTIVITY_STORE,
  locale: LOCALE_STORE,
  notificationPermission: NOTIFICATION_PERMISSION_STORE,
  preferences: PREFERENCES_STORE,
  reminderScheduling: SCHEDULING_STATUS_STORE,
  reminders: REMINDERS_STORE,
  scheduleLoad: SCHEDULE_LOAD_STORE,
  scheduleRecovery: SCHEDULE_RECOVERY_STORE,
  schedules: SCHEDULES_STORE,
  spaHeatOverride: SPA_HEAT_OVERRIDE_STORE,
  spaHeating: SPA_HEATING_STORE,
  spaPlan: SPA_PLAN_STORE,
  spaPlanActivity: SPA_PLAN_ACTIVITY_STORE,
  spaReadiness: SPA_READINESS_STORE,
  spaReadyNotification: SPA_READY_NOTIFICATION_STORE,
  spaReadyScheduling: SCHEDULING_STATUS_STORE,
  spaReadyTime: SPA_READY_TIME_STORE,
  spaSequence: SPA_SEQUENCE_STORE,
  spaTimer: SPA_TIMER_STORE,
  stateCache: STATE_CACHE_STORE,
  storageStatus: STORAGE_STATUS_STORE,
  watchAccess: WATCH_ACCESS_STORE,
  watchPairing: WATCH_PAIRING_STORE,
  watchSync: WATCH_SYNC_STORE,
  water: WATER_STORE,
  writeReporting: WRITE_REPORTING_STORE,
  writes: WRITES_STORE,
};

export type Stores = {
  [Name in keyof typeof DEFINITIONS]: StoreApi<(typeof DEFINITIONS)[Name]['initialState']>;
};

export function createStores(persistence: Persistence): Stores {
  return Object.fromEntries(
    Object.entries(DEFINITIONS).map(([name, definition]) => [
      name,
      persistence.createStore<object>(definition),
    ]),
  ) as Stores;
}
