import { getOperationKey, type OperationRequest } from '../../domain/writes/operationRequest';
import type { ControllerWriter } from '../ControllerClient';
import type { ControllerConnection } from '../ControllerConnection';
import type { PendingWrite } from '../PendingWrite';
import type { QueueOptions, WriteQueue, WriteSteps } from '../WriteQueue';
import { toWriteResult } from '../writeResult';
import { createOperationSteps } from './operationSteps';
import { VERIFICATION_TIMEOUT_MS, VerifiedOperation } from './VerifiedOperation';

interface OperationContext {
  connection: ControllerConnection;
  writeQueue: WriteQueue;
  getWriter(): ControllerWriter;
}

/** Adds `request` to the write queue, and confirms it by reading its value back while later writes go out. */
export function addOperation(
  request: OperationRequest,
  options: QueueOptions,
  { connection, writeQueue, getWriter }: OperationContext,
): PendingWrite {
  const createSteps = (write: PendingWrite): WriteSteps => {
    const operation = new VerifiedOperation(connection);
    const steps = createOperationSteps(request, operation);
    const verify = async (): Promise<void> => {
      const check = async (): Promise<true | undefined> =>
        write.isSettled || (await steps.isApplied()) || undefined;
      write.settle(await toWriteResult(operation.waitUntil(write.key, check)));
    };
    return {
      assertValid: () => connection.assertReady(),
      preflight: steps.preflight,
      send: () => steps.send(getWriter()),
      afterSend: () => void verify(),
      confirmationTimeoutMs: steps.timeoutMs ?? VERIFICATION_TIMEOUT_MS,
    };
  };
  return writeQueue.add(getOperationKey(request), createSteps, options);
}
