import { addLogEntry } from '@/stores/connectionLogStore';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { ConnectionStatus } from '@shared/controller/ReconnectingClient';
import type { WriteResult } from '@shared/controller/writeResult';
import { recordCircuitStarts } from '@shared/domain/circuits/circuitStarts';
import type { Command } from '@shared/domain/command';
import type { ControllerSnapshot } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import type { Write } from '@shared/domain/writes/write';
import { CircuitSettingsService } from './circuits/CircuitSettingsService';
import { ClockService } from './clock/ClockService';
import { CommandService } from './CommandService';
import { ConnectionService } from './connection/ConnectionService';
import { ChemistryAlarmMonitor } from './equipment/ChemistryAlarmMonitor';
import { EquipmentService } from './equipment/EquipmentService';
import { HistoryLoader } from './history/HistoryLoader';
import { HistorySeedService } from './history/HistorySeedService';
import { HistoryService } from './history/HistoryService';
import { LightShowService } from './lights/LightShowService';
import { LocaleService } from './locale/LocaleService';
import { NotificationPermissionMonitor } from './notifications/NotificationPermissionMonitor';
import type { Platform, Unsubscribe } from './Platform';
import { ReminderService } from './reminders/ReminderService';
import { runIsolated } from './runIsolated';
import { ScheduleService } from './schedules/ScheduleService';
import { createServiceContext, type CommandOrigin, type ServiceContext } from './ServiceContext';
import { SetupService } from './setup/SetupService';
import { ReadyNotificationService } from './spa/ReadyNotificationService';
import { SpaPlanService } from './spa/SpaPlanService';
import { SpaReadinessService } from './spa/SpaReadinessService';
import { SpaSequenceService } from './spa/SpaSequenceService';
import { WaterService } from './water/WaterService';
import { WatchBridge } from './watch/WatchBridge';
import { WatchAccessService } from './watchAccess/WatchAccessService';
import { WriteTracker } from './writes/WriteTracker';

/** What the screens use: they read `stores` and call the services. */
export interface Services extends Pick<ServiceContext, 'stores' | 'events'> {
  /** Resolves when the stored data has loaded and every service has started. */
  startup: Promise<void>;
  locale: LocaleService;
  connection: ConnectionService;
  commands: CommandService;
  writeTracker: WriteTracker;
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
  watchAccess: WatchAccessService;
  watchBridge: WatchBridge;
  dispose(): void;
}

/**
 * Creates and starts the services. None listens to anything itself: each event reaches them through a function below,
 * in the order written there. They run without React, so a background launch for the watch can use them.
 */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  const { persistence, stores, events } = context;
  const locale = new LocaleService(context);
  const connection = new ConnectionService(context);
  const { controller } = connection;
  const writeTracker = new WriteTracker(context);
  const commands = new CommandService(context, controller, writeTracker, {
    onBeforeWrite: handleBeforeWrite,
    onResult: handleCommandResult,
  });
  const setup = new SetupService(context, connection, {
    onAdapterChange: handleAdapterChange,
    onForget: handleForget,
  });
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

  async function startServices(): Promise<void> {
    const rejectedStoreNames = await persistence.load(() =>
      stores.storageStatus.setState({ hasReadFailed: true }),
    );
    for (const storeName of rejectedStoreNames) {
      addLogEntry(stores.connectionLog, { startedAt: Date.now(), result: 'storedValueRejected', storeName });
    }
    void runIsolated(
      () => locale.applySettings(),
      () => writeTracker.closeInterruptedWrites(),
      subscribeToSources,
      () => connection.applyAppState(),
      () => permission.readPermission(),
      () => reminders.updateChannelName(),
      () => reminders.updateNotifications(),
      () => watchAccess.requestSync(),
    );
  }

  function subscribeToSources(): void {
    const { config, preferences, stateCache, notificationPermission } = stores;
    controller.events
      .on('status', handleConnectionStatus)
      .on('snapshot', handleSnapshot)
      .on('pendingCommands', (pendingCommands) => stores.connection.setState({ pendingCommands }))
      .on('schedulesChanged', () => void runIsolated(() => schedules.refresh()))
      .on('lightShowProgress', (fraction) => void runIsolated(() => lightShows.handleProgress(fraction)));
    events.on('writeConfirmed', handleWriteConfirmed);
    subscriptions.push(
      platform.appState.subscribe(handleAppState),
      platform.network.subscribe(handleNetworkChange),
      platform.notifier.subscribeToTaps(() => events.emit('notificationTapped')),
      platform.watchSession?.subscribeToPairing((pairing) => watchBridge.handlePairing(pairing)),
    );
    callOnChange([preferences], () => locale.applySettings());
    callOnChange([stores.locale], () => reminders.updateChannelName());
    callOnChange([stores.schedules], () => spaPlan.handleList());
    callOnChange([stores.schedules], () => reminders.applyObservation());
    callOnChange(
      [
        stores.reminders,
        notificationPermission,
        stateCache,
        stores.circuitSettings,
        stores.circuitStarts,
        stores.schedules,
        stores.spaPlan,
        stores.clock,
        stores.locale,
      ],
      () => reminders.updateNotifications(),
    );
    callOnChange([notificationPermission, stores.locale, stores.spaPlan], () =>
      readyNotification.updateNotification(),
    );
    // A new password has no event of its own, but the config is saved with it.
    callOnChange([config, preferences, stores.circuitSettings], () => watchAccess.requestSync());
    callOnChange(
      [
        config,
        preferences,
        stateCache,
        stores.water,
        stores.circuitSettings,
        stores.locale,
        stores.watchAccess,
      ],
      () => watchBridge.publishContext(),
    );
  }

  function handleAppState(isForeground: boolean): void {
    void runIsolated(
      () => locale.applySettings(),
      () => !isForeground && writeTracker.pauseReports(),
      () => connection.applyAppState(),
      () => isForeground && permission.readPermission(),
      () => reminders.updateNotifications(),
      () => watchAccess.requestSync(),
    );
  }

  function handleNetworkChange(): void {
    void runIsolated(
      () => connection.reconnect(),
      () => watchAccess.requestSync(),
    );
  }

  function handleConnectionStatus(status: ConnectionStatus): void {
    void runIsolated(
      () => connection.handleStatus(status),
      () => status.phase === 'offline' && writeTracker.resumeReports(),
    );
  }

  /** Every poll and push, changed or not. */
  function handleSnapshot(snapshot: ControllerSnapshot): void {
    const wasReady = stores.connection.getState().controllerStatus === 'ready';
    const observation = snapshot.status === 'ready' ? connection.createObservation(snapshot) : null;
    void runIsolated(
      () => connection.handleSnapshot(snapshot),
      () => observation && !wasReady && handleReady(),
      () => observation && handleObservation(observation),
      () => snapshot.status === 'service' && handleServiceMode(),
      () => writeTracker.resumeReports(),
    );
  }

  /** A connection has opened to a ready controller, or synchronizing or service mode has ended. */
  function handleReady(): Promise<void> {
    return runIsolated(
      () => schedules.refresh(),
      () => schedules.resumeCreate(),
      () => spaPlan.deleteDiscardedPlan(),
      // History is requested by the controller's dates.
      () => clock.refresh().then(() => historySeed.seedFromHistory()),
      () => equipment.refresh(),
      () => history.refresh(),
    );
  }

  function handleObservation(observation: StateObservation): Promise<void> {
    const { state } = observation;
    const { circuitStarts } = stores;
    return runIsolated(
      () => writeTracker.handleReading({ state }),
      () => writeTracker.needsReading('scheduleList') && schedules.refresh(),
      () => equipment.settleUnknownWrites(),
      () => chemistryAlarms.handleState(state),
      () => circuitSettings.recordCircuits(state),
      () => replaceIfChanged(circuitStarts, recordCircuitStarts(circuitStarts.getState(), observation)),
      () => spaPlan.handleState(state),
      () => spaSequence.handleState(state),
      () => reminders.handleObservation(observation),
      () => clock.checkForChange(),
      () => water.handleObservation(observation),
      () => spaReadiness.handleObservation(observation),
      () => readyNotification.updateFireTime(),
    );
  }

  /** The panel has taken over, so the app no longer knows whether the spa warms. */
  function handleServiceMode(): Promise<void> {
    return runIsolated(
      () => spaReadiness.clearReadiness(),
      () => readyNotification.clearFireTime(),
    );
  }

  /** The write waits for these, so that closing the app right after a tap leaves the right notifications. */
  function handleBeforeWrite(command: Command): Promise<void> {
    return runIsolated(() => reminders.armBeforeWrite(command), updateReadyTime);
  }

  function handleCommandResult(command: Command, result: WriteResult, origin: CommandOrigin): void {
    void runIsolated(
      () => reminders.handleCommandResult(result),
      () => spaSequence.handleCommandResult(command, result, origin),
      () => spaPlan.handleCommandResult(command, result, origin),
      () => result.outcome === 'notWritten' && spaReadiness.isAffectedBy(command) && updateReadyTime(),
    );
  }

  function handleWriteConfirmed(write: Write): void {
    void runIsolated(
      () => spaSequence.handleWriteConfirmed(write),
      // The list holds the egg timers, and njsPC announces no change.
      () => write.type === 'setEggTimer' && schedules.refresh(),
    );
  }

  /** The pending commands have changed since the latest status. */
  function updateReadyTime(): Promise<void> {
    return runIsolated(
      () => spaReadiness.applyPendingCommands(),
      () => readyNotification.updateFireTime(),
    );
  }

  function handleAdapterChange(): Promise<void> {
    const { pendingCreate } = stores.scheduleRecovery.getState();
    return runIsolated(
      () => lightShows.stopProgress(),
      () => persistence.resetStores('adapter'),
      () => schedules.abandonCreate(pendingCreate),
      () => reminders.disarmAll(),
      () => reminders.cancelNotifications(),
      () => readyNotification.cancelNotification(),
      () => watchAccess.abandonLink(),
    );
  }

  /** SetupService has erased the stores and the secrets. */
  function handleForget(): Promise<void> {
    return runIsolated(
      () => lightShows.stopProgress(),
      () => reminders.cancelNotifications(),
      () => readyNotification.cancelNotification(),
    );
  }

  function callOnChange(
    sources: { subscribe(listener: () => void): Unsubscribe }[],
    step: () => unknown,
  ): void {
    subscriptions.push(...sources.map((source) => source.subscribe(() => void runIsolated(step))));
  }

  function dispose(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
    controller.stop();
    lightShows.stopProgress();
    watchAccess.stopSync();
    persistence.dispose();
  }

  const startup = startServices();
  // The watch module replays its buffered events to the first subscription of any kind, so this one is first.
  const subscriptions = [watchBridge.subscribeToRequests(startup)];
  return {
    stores,
    events,
    startup,
    locale,
    connection,
    commands,
    writeTracker,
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
    watchAccess,
    watchBridge,
    dispose,
  };
}
