import { createRoot } from 'react-dom/client';
import { createObservable } from '../../src/core/common/observable';
import { createDeviceConditions } from '../fakes/deviceConditions';
import { createFakeTransportPair } from '../fakes/fakeFrameTransport';
import { createFakeTextEditor } from '../fakes/fakeTextEditor';
import { LINK_BYTES_PER_SECOND } from './FaultControls';
import { applyFontScale } from './fontScale';
import { HOST_FIELDS } from './hostFields';
import { createInstallation } from './installation';
import { Preview } from './Preview';
import {
  startPreviewPhone,
  startPreviewWatch,
  type PreviewEnvironment,
} from './previewDevices';
import { parsePreviewOptions } from './previewOptions';

const options = parsePreviewOptions(window.location.search);
if (options.fontScale !== '1') {
  applyFontScale(Number(options.fontScale));
}

const environment: PreviewEnvironment = {
  conditions: createDeviceConditions(),
  isForeground: createObservable(true),
  transports: createFakeTransportPair(),
  editor: createFakeTextEditor({
    initialText: options.text,
    field: HOST_FIELDS[options.field],
  }),
};
environment.transports.setBytesPerSecond(LINK_BYTES_PER_SECOND);

const watchInstallation = createInstallation(
  'watch',
  await startPreviewWatch(environment, options),
  () => startPreviewWatch(environment, { ...options, data: 'none' }),
);
const phoneInstallation = createInstallation(
  'phone',
  await startPreviewPhone(environment, options),
  () => startPreviewPhone(environment, options),
);

createRoot(document.getElementById('root')!).render(
  <Preview
    initialOptions={options}
    environment={environment}
    watchInstallation={watchInstallation}
    phoneInstallation={phoneInstallation}
  />,
);
