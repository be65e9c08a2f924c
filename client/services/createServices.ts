import { CircuitSettingsService } from './circuits/CircuitSettingsService';
import { ClockService } from './clock/ClockService';
import { CommandService } from './CommandService';
import { ConnectionService } from './connection/ConnectionService';
import { EquipmentService } from './equipment/EquipmentService';
import { LightShowService } from './lights/LightShowService';
import { LocaleService } from './locale/LocaleService';
import type { Platform } from './Platform';
import { ReminderService } from './reminders/ReminderService';
import { ScheduleService } from './schedules/ScheduleService';
import { createServiceContext, type ServiceContext } from './ServiceContext';
import { SetupService } from './setup/SetupService';
import { ReadyNotificationService } from './spa/ReadyNotificationService';
import { SpaReadinessService } from './spa/SpaReadinessService';
import { SpaSequenceService } from './spa/SpaSequenceService';
import { CircuitStartTracker } from './timing/CircuitStartTracker';
import { WatchBridge } from './watch/WatchBridge';
import { WatchAccessService } from './watchAccess/WatchAccessService';

export interface Services extends Pick<ServiceContext, 'platform' | 'stores' | 'events'> {
  /** Resolves when the stored data has loaded and every service has started. */
  startup: Promise<void>;
  locale: LocaleService;
  connection: ConnectionService;
  commands: CommandService;
  setup: SetupService;
  circuitSettings: CircuitSettingsService;
  schedules: ScheduleService;
  clock: ClockService;
  reminders: ReminderService;
  spaSequence: SpaSequenceService;
  spaReadiness: SpaReadinessService;
  readyNotification: ReadyNotificationService;
  lightShows: LightShowService;
  equipment: EquipmentService;
  circuitStarts: CircuitStartTracker;
  watchAccess: WatchAccessService;
  watchBridge: WatchBridge;
  dispose(): Promise<void>;
}

/** Creates and starts the services. They run without React, so a background launch for the watch can use them. */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  const locale = new LocaleService(context);
  const connection = new ConnectionService(context);
  const { controller } = connection;
  const commands = new CommandService(context, controller);
  const schedules = new ScheduleService(context, controller);
  const clock = new ClockService(context, controller);
  const watchAccess = new WatchAccessService(context, locale);
  const reminders = new ReminderService(context, { controller, locale, schedules, clock });
  const { permission } = reminders;
  const spaReadiness = new SpaReadinessService(context, controller);
  const services = {
    locale,
    connection,
    commands,
    schedules,
    clock,
    watchAccess,
    reminders,
    spaReadiness,
    setup: new SetupService(context, connection),
    circuitSettings: new CircuitSettingsService(context, controller),
    spaSequence: new SpaSequenceService(context, controller, commands),
    readyNotification: new ReadyNotificationService(context, {
      controller,
      locale,
      permission,
      spaReadiness,
    }),
    lightShows: new LightShowService(context, controller),
    equipment: new EquipmentService(context, controller),
    circuitStarts: new CircuitStartTracker(context, controller),
    watchBridge: new WatchBridge(context, { controller, commands, locale, watchAccess }),
  };
  return {
    ...services,
    platform,
    stores: context.stores,
    events: context.events,
    startup: context.persistence.load().then(() => context.hooks.start.run()),
    dispose: () => context.hooks.dispose.run(),
  };
}
