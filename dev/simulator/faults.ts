/** Every fault with its description, in the groups that the console shows. */
export const FAULT_GROUPS = {
  Network: {
    latency: 'Each round trip takes 600 ms longer',
    timeout: 'The adapter accepts connections and never answers',
    unplugged: 'Neither the local nor the remote path answers',
    localUnreachable: 'Only the remote path answers',
    localLoginTimeout: 'The local login is never answered',
    booting: 'The adapter accepts connections and closes them',
    splitFrames: 'Responses arrive three bytes at a time',
  },
  'Remote access': {
    passwordRejected: 'Every password is rejected',
    localPasswordRequired: 'The local path checks the password, as from another subnet',
    remoteNotConfigured: 'The dispatcher does not know the system name',
    dispatcherTimeout: 'The dispatcher never answers',
    resetAfterLookup: 'The endpoint that the dispatcher returns refuses connections',
  },
  Controller: {
    ignoreCommands: 'Writes are acknowledged and have no effect',
    synchronizing: 'The status is "synchronizing", with every value zero',
    serviceMode: 'Service mode: schedules pause and writes have no effect',
    freezeProtection: 'Freeze protection runs the pool, with the air at 34 °F or below',
    valveDelay: 'The pool, spa and cleaner switch after a 30 s delay',
    coolDownDelay: 'The pool and spa switch off after a 5 min delay',
    shortedSensor: 'The water sensor reads 255',
    heaterSlowsDown: 'The water heats at a quarter of its rate after 12 minutes',
    spaOnlyStatus: 'The status has no pool record',
    pumpRequestRefused: 'Pump status requests are refused',
    invalidPumpReading: 'Pumps report the running state 0xFFFFFFFF',
  },
  'Schedule writes': {
    dropAfterScheduleAdd: 'The connection closes after the next add is answered',
    dropBeforeScheduleAddResponse: 'The connection closes before the next add is answered',
    scheduleUpdateRefused: 'Adds succeed and updates are refused',
  },
  History: {
    slowHistory: 'History arrives after 20 s',
    lateHistory: 'History arrives after 35 s, when clients have stopped waiting',
    missingHistory: 'History requests are acknowledged and never answered',
    duplicatedHistory: 'Every history record appears twice',
  },
  njsPC: {
    njspcInitializing: 'No controller has been identified yet',
    njspcFalseReady: 'The status is "ready" before any circuit has loaded',
    njspcStaleData: 'The controller is silent and the last values are still served',
    njspcScreenLogicLink: 'The controller is reached through a ScreenLogic adapter',
    njspcServerClock: 'The clock source is the host',
    njspcIntelliCenter: 'The controller is an IntelliCenter',
    njspcNixie: 'No controller was heard, so njsPC runs as Nixie',
    njspcRouterPage: "A router's web page answers instead",
    njspcInvalidJson: 'Responses are truncated JSON',
    njspcOversizedResponse: 'Responses exceed 2 MB',
  },
} as const;

type FaultGroups = typeof FAULT_GROUPS;
export type Fault = { [Group in keyof FaultGroups]: keyof FaultGroups[Group] }[keyof FaultGroups];

export const FAULTS = Object.values(FAULT_GROUPS).flatMap((group) => Object.keys(group)) as Fault[];
