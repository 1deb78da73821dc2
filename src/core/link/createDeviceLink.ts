import { createEmitter } from '../common/emitter';
import { createObservable } from '../common/observable';
import type { DeviceServices } from '../device/services';
import { waitForDelay } from './abortSignals';
import { createBluetoothAccess } from './bluetoothAccess';
import type { ConnectResult, DeviceLink } from './deviceLink';
import { encryptConnection } from './encryptedConnection';
import type { FrameTransport } from './frameTransport';
import type { Credential } from './handshakeMessages';
import type { SessionKeys } from './keyExchange';
import { LinkError, RefusalError } from './linkErrors';
import { openSession, type LinkSession } from './linkSession';
import type { LinkState, PairingState } from './linkState';
import {
  runPacketConnection,
  type OpenFrameConnection,
  type PacketConnection,
} from './packetConnection';
import { createPeerStore } from './pairedPeer';
import { repeatConnection } from './reconnection';

const UNPAIR_TIMEOUT_MS = 2000;

/** Everything that differs between the watch and the phone. */
export interface LinkRole<Code> {
  openConnection: OpenFrameConnection;
  performHandshake(
    connection: PacketConnection,
    credential: Credential<Code>,
  ): Promise<SessionKeys>;
}

export async function createDeviceLink<Code>(
  services: DeviceServices,
  transport: FrameTransport,
  role: LinkRole<Code>,
): Promise<DeviceLink<Code>> {
  const [bluetooth, { getPeer, setPeer }] = await Promise.all([
    createBluetoothAccess(services, transport),
    createPeerStore(services.secretStorage),
  ]);
  let pendingConnect: {
    code: Code;
    resolve(result: ConnectResult): void;
  } | null = null;
  let session: LinkSession | null = null;
  let loopController = new AbortController();
  let isDisposed = false;
  const chunks = createEmitter<Uint8Array>();
  const losses = createEmitter();
  const unpairings = createEmitter();
  const isConnected = createObservable(false);
  const state = createObservable(computeState());

  function getPairingState(): PairingState {
    if (pendingConnect) {
      return 'pending';
    }
    if (!getPeer()) {
      return 'unpaired';
    }
    return session ? 'paired' : 'lost';
  }

  function computeState(): LinkState {
    return {
      ...bluetooth.status.getValue(),
      pairingState: getPairingState(),
      peerName: getPeer()?.name ?? null,
    };
  }

  function setSession(newSession: LinkSession | null): void {
    const previousSession = session;
    session = newSession;
    state.setValue(computeState());
    isConnected.setValue(newSession !== null);
    if (previousSession) {
      losses.emit();
    }
  }

  function getCredential(): Credential<Code> | null {
    const peer = getPeer();
    if (pendingConnect) {
      return { method: 'code', code: pendingConnect.code };
    }
    return peer && { method: 'secret', secret: peer.secret };
  }

  function resolveConnect(result: ConnectResult): void {
    pendingConnect?.resolve(result);
    pendingConnect = null;
  }

  function abortConnect(result: ConnectResult): void {
    if (pendingConnect) {
      resolveConnect(result);
      restartLoop();
    }
  }

  async function removePairing(): Promise<void> {
    const removal = setPeer(null);
    resolveConnect('cancelled');
    restartLoop();
    unpairings.emit();
    await removal;
  }

  async function authenticatePeer(
    connection: PacketConnection,
    signal: AbortSignal,
  ): Promise<LinkSession> {
    const credential = getCredential();
    if (!credential) {
      throw new LinkError('linkLost', 'pairing was removed while connecting');
    }
    const keys = await role.performHandshake(connection, credential);
    const newSession = await openSession(
      encryptConnection(connection, keys),
      services.deviceInfo.name,
    );
    const name = newSession.peerName;
    const secret =
      credential.method === 'code' ? keys.pairingSecret : credential.secret;
    if (!signal.aborted) {
      // The peer has accepted the pairing, so the session continues after a
      // failed write. The next connection repeats the write.
      await setPeer({ name, secret }).catch(() => {});
    }
    return newSession;
  }

  async function runSession(
    connection: PacketConnection,
    signal: AbortSignal,
  ): Promise<void> {
    const newSession = await authenticatePeer(connection, signal);
    if (signal.aborted) {
      return;
    }
    resolveConnect('paired');
    setSession(newSession);
    const endReason = await newSession.receiveChunks(chunks.emit);
    if (endReason === 'unpaired') {
      await removePairing();
    } else if (session === newSession) {
      setSession(null);
    }
  }

  async function runConnection(signal: AbortSignal): Promise<void> {
    try {
      await runPacketConnection(role.openConnection, signal, connection =>
        runSession(connection, signal),
      );
    } catch (error) {
      if (error instanceof RefusalError && !signal.aborted) {
        abortConnect(error.code);
      }
      throw error;
    }
  }

  /** Ends the current connection, and connects again if there is a credential to use. */
  function restartLoop(): void {
    loopController.abort();
    loopController = new AbortController();
    const { signal } = loopController;
    setSession(null);
    if (!isDisposed && bluetooth.isAvailable.getValue() && getCredential()) {
      repeatConnection(() => runConnection(signal), signal);
    }
  }

  /** Resolves when the peer has disconnected in reply, or after the timeout. */
  async function sendUnpairMessage(activeSession: LinkSession): Promise<void> {
    const lossController = new AbortController();
    const unsubscribe = losses.subscribe(() => lossController.abort());
    activeSession
      .sendMessage({ type: 'unpair' })
      .catch(() => lossController.abort());
    await waitForDelay(UNPAIR_TIMEOUT_MS, lossController.signal);
    unsubscribe();
  }

  bluetooth.status.subscribe(() => state.setValue(computeState()));
  bluetooth.isAvailable.subscribe(restartLoop);
  restartLoop();

  return {
    state,
    isConnected,
    onChunk: chunks.subscribe,
    onLost: losses.subscribe,
    onUnpaired: unpairings.subscribe,
    requestPermission: bluetooth.requestPermission,
    connect: code =>
      new Promise(resolve => {
        resolveConnect('cancelled');
        pendingConnect = { code, resolve };
        restartLoop();
      }),
    cancelConnect: () => abortConnect('cancelled'),
    async send(chunk) {
      if (!session) {
        throw new LinkError('linkLost', 'peer is not connected');
      }
      await session.sendMessage({ type: 'chunk', chunk });
    },
    async unpair() {
      if (session) {
        await sendUnpairMessage(session);
      }
      await removePairing();
    },
    dispose() {
      isDisposed = true;
      bluetooth.dispose();
      resolveConnect('cancelled');
      restartLoop();
    },
  };
}
