import { createTaskQueue } from '../../core/common/taskQueue';
import NativeGattServer from '../specs/NativeGattServer';
import {
  CONTROL_UUID,
  SERVICE_UUID,
  TO_PHONE_UUID,
  TO_WATCH_UUID,
} from './gattProfile';

export const OPERATION_TIMEOUT_MS = 5_000;

interface GattServer {
  startServer(): Promise<void>;
  sendNotification(address: string, base64Value: string): Promise<void>;
  stopServer(): void;
}

/** Android omits some callbacks when a link drops. Stopping the server rejects `operation`. */
async function stopServerOnTimeout(operation: Promise<void>): Promise<void> {
  const timer = setTimeout(
    () => NativeGattServer.stopServer(),
    OPERATION_TIMEOUT_MS,
  );
  try {
    await operation;
  } finally {
    clearTimeout(timer);
  }
}

/** Runs one native call at a time, since Android drops a notification while another is outstanding. */
export function createGattServer(): GattServer {
  const enqueueTask = createTaskQueue();
  return {
    startServer: () =>
      enqueueTask(() =>
        stopServerOnTimeout(
          NativeGattServer.startServer(SERVICE_UUID, TO_WATCH_UUID, [
            CONTROL_UUID,
            TO_PHONE_UUID,
          ]),
        ),
      ),
    sendNotification: (address, base64Value) =>
      enqueueTask(() =>
        stopServerOnTimeout(
          NativeGattServer.sendNotification(address, base64Value),
        ),
      ),
    stopServer: () => enqueueTask(async () => NativeGattServer.stopServer()),
  };
}
