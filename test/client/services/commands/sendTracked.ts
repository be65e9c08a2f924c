/** Sends `command`, and returns an object that receives `outcome` and `errorCode` when it settles. */
export function sendTracked(services, command, options?) {
  const tracker = { outcome: 'pending', errorCode: null };
  void services.commands.sendCommand(command, 'control', options).then((result) => {
    Object.assign(tracker, { outcome: result.outcome, errorCode: result.error?.code ?? null });
  });
  return tracker;
}

export function createSwitchCommand(circuitId, isOn) {
  return { type: 'setCircuit', circuitId, isOn };
}
