import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { KeyboardApp } from '../../apps/watch/KeyboardApp';
import { SettingsApp } from '../../apps/watch/SettingsApp';
import type { WatchScreen } from '../../src/core/device/watchHardware';
import { startDragScroll } from './dragScrolling';
import type { PreviewWatch } from './previewDevices';
import type { PreviewOptions } from './previewOptions';
import { SystemKeyboardSettings } from './SystemKeyboardSettings';

/** One wheel notch is about 100 px, and one crown detent about 50 dp. */
const DP_PER_WHEEL_PIXEL = 0.5;

interface WatchFrameProps {
  watch: PreviewWatch;
  screen: WatchScreen;
  surface: PreviewOptions['surface'];
  onSurfaceChange: (surface: PreviewOptions['surface']) => void;
}

export function WatchFrame({
  watch,
  screen,
  surface,
  onSurfaceChange,
}: WatchFrameProps): ReactElement {
  const frameRef = useRef<HTMLDivElement>(null);
  const [isSystemSettingsOpen, setIsSystemSettingsOpen] = useState(false);
  const runtime = useMemo(
    () => ({ ...watch.runtime, services: { ...watch.services, screen } }),
    [watch, screen],
  );

  useEffect(
    () =>
      watch.onActivityRequest(request => {
        if (request === 'openKeyboardSettings') {
          setIsSystemSettingsOpen(true);
        } else {
          onSurfaceChange(request === 'openSettingsApp' ? 'app' : 'keyboard');
        }
      }),
    [watch, onSurfaceChange],
  );

  // React's wheel listeners are passive, so they cannot prevent the browser's scrolling.
  useEffect(() => {
    function rotateCrown(event: WheelEvent): void {
      // A sideways wheel is left to the browser, which scrolls the strip with it.
      if (Math.abs(event.deltaY) > Math.abs(event.deltaX) && !event.shiftKey) {
        event.preventDefault();
        watch.rotateCrown(event.deltaY * DP_PER_WHEEL_PIXEL);
      }
    }
    const frame = frameRef.current;
    frame?.addEventListener('wheel', rotateCrown, { passive: false });
    return () => frame?.removeEventListener('wheel', rotateCrown);
  }, [watch]);

  return (
    <div
      ref={frameRef}
      className={`device-frame ${screen.shape}`}
      data-testid="watch"
      onPointerDownCapture={event => startDragScroll(event.nativeEvent)}
    >
      <div
        key={screen.width}
        className="device-screen"
        style={{ width: screen.width, height: screen.height }}
      >
        {surface === 'keyboard' ? (
          <KeyboardApp runtime={runtime} editor={watch.editor} />
        ) : (
          <SettingsApp
            runtime={runtime}
            frameTransport={watch.frameTransport}
          />
        )}
        {isSystemSettingsOpen && (
          <SystemKeyboardSettings
            watch={watch}
            onClose={() => setIsSystemSettingsOpen(false)}
          />
        )}
      </div>
    </div>
  );
}
