import type { ReactElement } from 'react';
import { App } from '../../apps/phone/App';
import type { PhoneRuntime } from '../../apps/phone/src/runtime/phoneRuntime';
import type { PreviewOptions } from './previewOptions';

const PHONE_SIZES = {
  360: { width: 360, height: 720 },
  412: { width: 412, height: 860 },
};

interface PhoneFrameProps {
  runtime: PhoneRuntime | null;
  width: PreviewOptions['phoneWidth'];
}

export function PhoneFrame({ runtime, width }: PhoneFrameProps): ReactElement {
  return (
    <div className="device-frame" data-testid="phone">
      <div className="device-screen" style={PHONE_SIZES[width]}>
        {runtime && <App runtime={runtime} />}
      </div>
    </div>
  );
}
