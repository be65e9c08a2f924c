import { CircuitSettingsService } from './circuits/CircuitSettingsService';
import { ClockService } from './clock/ClockService';
import { CommandService, type CommandListener } from './CommandService';
import { ConnectionService } from './connection/ConnectionService';
import { ChemistryAlarmMonitor } from './equipment/ChemistryAlarmMonitor';
import { EquipmentService } from './equipment/EquipmentService';
import { HistoryLoader } from './history/HistoryLoader';
import { HistorySeedService } from './history/HistorySeedService';
import { HistoryService } from './history/HistoryService';
import { LightShowService } from './lights/LightShowService';
import { LocaleService } from './locale/LocaleService';
import { NotificationPermissionMonitor } from './notifications/NotificationPermissionMonitor';
import { ReminderService } from './reminders/ReminderService';
import { ScheduleService } from './schedules/ScheduleService';
import type { ServiceContext } from './ServiceContext';
import { SetupService, type SetupListener } from './setup/SetupService';
import { ReadyNotificationService } from './spa/ReadyNotificationService';
import { SpaPlanService } from './spa/SpaPlanService';
import { SpaReadinessService } from './spa/SpaReadinessService';
import { SpaSequenceService } from './spa/SpaSequenceService';
import { WaterService } from './water/WaterService';
import { WatchBridge } from './watch/WatchBridge';
import { WatchAccessService } from './watchAccess/WatchAccessService';
import { WriteTracker } from './writes/WriteTracker';

export interface ServiceInstances {
  locale: LocaleService;
  connection: ConnectionService;
  writeTracker: WriteTracker;
  commands: CommandService;
  setup: SetupService;
  circuitSettings: CircuitSettingsService;
  schedules: ScheduleService;
  clock: ClockService;
  notificationPermission: NotificationPermissionMonitor;
  reminders: ReminderService;
  water: WaterService;
  spaReadiness: SpaReadinessService;
  spaSequence: SpaSequenceService;
  spaPlan: SpaPlanService;
  readyNotification: ReadyNotificationService;
  lightShows: LightShowService;
  equipment: EquipmentService;
  history: HistoryService;
  historySeed: HistorySeedService;
  chemistryAlarms: ChemistryAlarmMonitor;
  watchAccess: WatchAccessService;
  watchBridge: WatchBridge;
}

/** Gives each service its dependencies. No constructor starts or subscribes to anything: `createServices` does. */
export function constructServices(
  context: ServiceContext,
  listener: CommandListener & SetupListener,
): ServiceInstances {
  const { stores } = context;
  const locale = new LocaleService(context);
  const connection = new ConnectionService(context);
  const { controller } = connection;
  const writeTracker = new WriteTracker(context);
  const commands = new CommandService(context, controller, writeTracker, listener);
  const setup = new SetupService(context, connection, listener);
  const circuitSettings = new CircuitSettingsService(context);
  const schedules = new ScheduleService(context, controller, writeTracker);
  const clock = new ClockService(context, controller, writeTracker);
  const permission = new NotificationPermissionMonitor(context);
  const reminders = new ReminderService(context, { controller, locale, permission, clock });
  const water = new WaterService(stores);
  const spaReadiness = new SpaReadinessService(stores, { water, clock });
  const spaSequence = new SpaSequenceService(stores, commands);
  const spaPlan = new SpaPlanService(context, { controller, commands, schedules, clock });
  const readyNotification = new ReadyNotificationService(context, { clock, locale, permission });
  const lightShows = new LightShowService(stores, commands);
  const equipment = new EquipmentService(context, controller, commands, writeTracker);
  const historyLoader = new HistoryLoader(context, controller, clock);
  const history = new HistoryService(stores, historyLoader);
  const historySeed = new HistorySeedService(context, { loader: historyLoader, clock, water, spaReadiness });
  const chemistryAlarms = new ChemistryAlarmMonitor(context, controller);
  const watchAccess = new WatchAccessService(context, locale);
  const watchBridge = new WatchBridge(context, { controller, commands, locale, watchAccess });
  return {
    locale,
    connection,
    writeTracker,
    commands,
    setup,
    circuitSettings,
    schedules,
    clock,
    notificationPermission: permission,
    reminders,
    water,
    spaReadiness,
    spaSequence,
    spaPlan,
    readyNotification,
    lightShows,
    equipment,
    history,
    historySeed,
    chemistryAlarms,
    watchAccess,
    watchBridge,
  };
}
