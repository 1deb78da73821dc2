import 'react-native-get-random-values';
import { use, type ReactElement } from 'react';
import { App } from '../apps/phone/App';
import { createPhoneRuntime } from '../apps/phone/src/runtime/phoneRuntime';
import { createPhoneServices } from '../src/native/phoneServices';

const phoneRuntime = createPhoneRuntime(createPhoneServices());

export function CompanionRoot(): ReactElement {
  return <App runtime={use(phoneRuntime)} />;
}
