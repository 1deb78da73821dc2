import {
  startPairedDevices,
  waitForReconnection,
} from '../../../test/support/testCompanions';
import { createPhoneLink } from '../link/linkRoles';
import { createRequestSender } from '../link/requests';
import { MAX_TRANSFER_BYTES } from './chunkedFile';
import { TRANSFER_REQUESTS } from './transferRequests';

const jobId = '0123456789abcdef';
const UPLOAD = {
  jobId,
  task: { kind: 'pack', languageCode: 'pl' },
  bytesTotal: 4,
  checksum: 'a'.repeat(64),
};
const CHUNK = { jobId, offset: 0, bytes: new Uint8Array(4) };

beforeEach(() => jest.useFakeTimers());

/** Connects a paired phone that sends arbitrary requests. */
async function connectRequestSender() {
  const { transports, watch, phone } = await startPairedDevices();
  const link = await createPhoneLink(
    phone.services,
    transports.createTransport('phone'),
  );
  await waitForReconnection();
  return { watch, sendRequest: createRequestSender(link, TRANSFER_REQUESTS) };
}

test.each([
  [{ jobId: '../../packs/en..' }, 'incompatibleVersion'],
  [{ task: { kind: 'pack', languageCode: '../pl' } }, 'incompatibleVersion'],
  [{ bytesTotal: MAX_TRANSFER_BYTES + 1 }, 'fileTooLarge'],
])('refuses an upload with %j and writes no file', async (changes, code) => {
  const { watch, sendRequest } = await connectRequestSender();

  await expect(
    sendRequest('beginUpload', { ...UPLOAD, ...changes }),
  ).rejects.toMatchObject({ code });
  await expect(
    sendRequest('writeChunk', { ...CHUNK, ...changes }),
  ).rejects.toThrow();
  expect(watch.memory.files.size).toBe(0);
});

test.each([
  ['at the wrong offset', { offset: 2, bytes: new Uint8Array(2) }],
  ['past the declared size', { bytes: new Uint8Array(5) }],
])('refuses a chunk %s', async (_, changes) => {
  const { watch, sendRequest } = await connectRequestSender();
  await sendRequest('beginUpload', UPLOAD);

  await expect(
    sendRequest('writeChunk', { ...CHUNK, ...changes }),
  ).rejects.toThrow();
  expect(watch.memory.files.size).toBe(0);
});

test('starts from zero after a checksum mismatch, also if endTransfer is lost', async () => {
  const { sendRequest } = await connectRequestSender();
  await sendRequest('beginUpload', UPLOAD);
  await sendRequest('writeChunk', CHUNK);

  await expect(sendRequest('finishUpload', { jobId })).rejects.toMatchObject({
    code: 'checksumMismatch',
  });
  expect(await sendRequest('beginUpload', UPLOAD)).toEqual({ bytesDone: 0 });
});
