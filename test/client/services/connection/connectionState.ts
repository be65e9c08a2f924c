/** Returns the path when connected, the error code when offline, otherwise the phase. */
export function getConnectionSummary(services) {
  const { status } = services.stores.connection.getState();
  return status.path ?? status.error?.code ?? status.phase;
}

export function countAttempts(simulator, serviceName) {
  return simulator.network.connectionAttempts.filter((attempt) => attempt.serviceName === serviceName).length;
}

export function prepareFaults(...faults) {
  return ({ simulator }) => faults.forEach((fault) => simulator.setFault(fault));
}
