import { encode } from '@msgpack/msgpack';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createFakeTransportPair } from '../../../dev/fakes/fakeFrameTransport';
import { readAssetFromDisk } from '../../../dev/fakes/readAssetFromDisk';
import {
  flushLink,
  waitForReconnection,
} from '../../../test/support/testCompanions';
import { splitPacket } from './framing';
import { createPhoneLink, createWatchLink } from './linkRoles';
import { createPairingCode } from './pairingCode';

const CHUNK = new Uint8Array(1000).fill(7);

beforeEach(() => jest.useFakeTimers());

async function createPairedLinks() {
  const transports = createFakeTransportPair();
  const watchTransport = transports.createTransport('watch');
  const openConnection = jest.spyOn(watchTransport, 'openConnection');
  const options = { readAsset: readAssetFromDisk };
  const watch = await createWatchLink(
    createFakeDevice('Watch', options).services,
    watchTransport,
  );
  const phone = await createPhoneLink(
    createFakeDevice('Phone', options).services,
    transports.createTransport('phone'),
  );
  const code = createPairingCode();
  await Promise.all([watch.connect(code), phone.connect(code.digits)]);
  const receivedChunks = [];
  watch.onChunk(chunk => receivedChunks.push(chunk));

  async function deliverToWatch(frames) {
    const [listener] = openConnection.mock.lastCall;
    frames.forEach(({ bytes }) => listener.onFrame(bytes));
    await flushLink();
  }
  return { transports, watch, phone, receivedChunks, deliverToWatch };
}

test('delivers concurrently sent chunks in order', async () => {
  const { phone, receivedChunks } = await createPairedLinks();

  await Promise.all([phone.send(CHUNK), phone.send(Uint8Array.of(1))]);
  await flushLink();

  expect(receivedChunks).toEqual([CHUNK, Uint8Array.of(1)]);
});

test('reports a lost connection once on each device', async () => {
  const { transports, watch, phone } = await createPairedLinks();
  const [onWatchLost, onPhoneLost] = [jest.fn(), jest.fn()];
  watch.onLost(onWatchLost);
  phone.onLost(onPhoneLost);

  transports.setInRange(false);
  await waitForReconnection();

  expect(onWatchLost).toHaveBeenCalledTimes(1);
  expect(onPhoneLost).toHaveBeenCalledTimes(1);
});

test('refuses an altered message and disconnects', async () => {
  const { transports, watch, phone, receivedChunks } =
    await createPairedLinks();

  transports.corruptNextChunk();
  await phone.send(CHUNK);
  await flushLink();

  expect(receivedChunks).toEqual([]);
  expect(watch.isConnected.getValue()).toBe(false);
});

test('refuses a replayed message', async () => {
  const { transports, watch, phone, receivedChunks, deliverToWatch } =
    await createPairedLinks();
  const frames = transports.recordFrames();
  await phone.send(CHUNK);

  await deliverToWatch(frames);

  expect(receivedChunks).toEqual([CHUNK]);
  expect(watch.isConnected.getValue()).toBe(false);
});

test('refuses its own message when it is reflected', async () => {
  const { transports, watch, receivedChunks, deliverToWatch } =
    await createPairedLinks();
  const frames = transports.recordFrames();
  await watch.send(CHUNK);

  await deliverToWatch(frames);

  expect(receivedChunks).toEqual([]);
  expect(watch.isConnected.getValue()).toBe(false);
});

describe('a peer without the secret', () => {
  /** Replaces the phone with a device that only accepts the connection. Returns what it receives. */
  async function connectPassivePeer(transports) {
    const receivedFrames = [];
    const listener = {
      onFrame: frame => receivedFrames.push(frame),
      onLost() {},
    };
    transports
      .createTransport('phone')
      .openConnection(listener, new AbortController().signal);
    await jest.advanceTimersByTimeAsync(1000);
    return receivedFrames;
  }

  test('cannot replay a whole recorded connection', async () => {
    const { transports, phone, receivedChunks, deliverToWatch } =
      await createPairedLinks();
    transports.setInRange(false);
    transports.setInRange(true);
    const frames = transports.recordFrames();
    await waitForReconnection();
    await phone.send(CHUNK);
    const replies = await connectPassivePeer(transports);

    await deliverToWatch(frames.filter(({ sender }) => sender === 'phone'));

    expect(receivedChunks).toEqual([CHUNK]);
    expect(Buffer.concat(replies).toString()).toContain('unknownPeer');
  });

  test('is told that its protocol version is incompatible', async () => {
    const { transports, deliverToWatch } = await createPairedLinks();
    const replies = await connectPassivePeer(transports);

    await deliverToWatch(
      splitPacket(encode({ version: 2 }), 20).map(bytes => ({ bytes })),
    );

    expect(Buffer.concat(replies).toString()).toContain('incompatibleVersion');
  });
});
