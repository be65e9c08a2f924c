import { addLogEntry } from '@/stores/connectionLogStore';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { ConnectionStatus } from '@shared/controller/ReconnectingClient';
import type { WriteResult } from '@shared/controller/writeResult';
import { recordCircuitStarts } from '@shared/domain/circuits/circuitStarts';
import type { Command } from '@shared/domain/command';
import type { ControllerSnapshot } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import type { Write } from '@shared/domain/writes/write';
import { constructServices, type ServiceInstances } from './constructServices';
import type { Platform, Unsubscribe } from './Platform';
import { runIsolated } from './runIsolated';
import { createServiceContext, type CommandOrigin, type ServiceContext } from './ServiceContext';

/** What the screens use: they read `stores` and call the services. */
export interface Services extends ServiceInstances, Pick<ServiceContext, 'stores' | 'events'> {
  /** Resolves when the stored data has loaded and every service has started. */
  startup: Promise<void>;
  dispose(): void;
}

/**
 * Creates and starts the services. None listens to anything itself: each event reaches them through a function below,
 * in the order written there. They run without React, so a background launch for the watch can use them.
 */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  const { persistence, stores, events } = context;
  const services = constructServices(context, {
    onBeforeWrite: handleBeforeWrite,
    onResult: handleCommandResult,
    onAdapterChange: handleAdapterChange,
    onForget: handleForget,
  });
  const { locale, connection, writeTracker, circuitSettings, schedules, clock, reminders } = services;
  const { water, spaReadiness, spaSequence, spaPlan, readyNotification, notificationPermission } = services;
  const { lightShows, equipment, chemistryAlarms, history, historySeed, watchAccess, watchBridge } = services;
  const { controller } = connection;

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
      () => notificationPermission.readPermission(),
      () => reminders.updateChannelName(),
      () => reminders.updateNotifications(),
      () => watchAccess.requestSync(),
    );
  }

  function subscribeToSources(): void {
    const { config, preferences, stateCache } = stores;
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
        stores.notificationPermission,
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
    callOnChange([stores.notificationPermission, stores.locale, stores.spaPlan], () =>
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
      () => isForeground && notificationPermission.readPermission(),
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
  return { ...services, stores, events, startup, dispose };
}
