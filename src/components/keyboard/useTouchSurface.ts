import {
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type RefObject,
} from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import type { Point } from '../../core/touch/keyboardLayout';
import type { TouchSample } from '../../core/touch/touchSample';

// Strokes use React Native's responder events instead of react-native-gesture-handler.
// On Android these carry MotionEvent.eventTime and a pointer ID. The library's
// events carry no time, so a JavaScript stall would turn a tap into a long press.
// The cost is that moves queued during a stall are coalesced into the last one.

type SurfaceRef = RefObject<ComponentRef<typeof View> | null>;

export interface TouchSurface {
  viewProps: ViewProps & { ref: SurfaceRef };
  /** Returns the props of a child that can be touched. `origin` is its top left corner in the surface. */
  getChildProps: (origin: Point) => ViewProps;
}

function createTouchSurface(
  ref: SurfaceRef,
  width: number,
  onSample: (sample: TouchSample) => void,
): TouchSurface & { cancelStrokes: () => void } {
  const lastSamples = new Map<number, TouchSample>();
  // On Android, locationX is relative to whichever view is under the finger. So
  // only the first touch uses it, and later points are page offsets from that touch.
  let anchor = { x: 0, y: 0, pageX: 0, pageY: 0 };
  // Differs from 1 while an ancestor has a scale transform.
  let pageScale = 1;

  function getChildProps(origin: Point): ViewProps {
    return {
      onStartShouldSetResponderCapture: ({ nativeEvent }) => {
        const { locationX, locationY, pageX, pageY } = nativeEvent;
        anchor = {
          x: origin.x + locationX,
          y: origin.y + locationY,
          pageX,
          pageY,
        };
        return false;
      },
    };
  }

  function emitSamples(
    phase: TouchSample['phase'],
    event: GestureResponderEvent,
  ): void {
    for (const touch of event.nativeEvent.changedTouches) {
      const sample = {
        phase,
        pointerId: Number(touch.identifier),
        x: anchor.x + (touch.pageX - anchor.pageX) / pageScale,
        y: anchor.y + (touch.pageY - anchor.pageY) / pageScale,
        timeMs: touch.timestamp,
      };
      if (phase === 'up') {
        lastSamples.delete(sample.pointerId);
      } else {
        lastSamples.set(sample.pointerId, sample);
      }
      onSample(sample);
    }
  }

  function cancelStrokes(): void {
    lastSamples.forEach(sample => onSample({ ...sample, phase: 'cancel' }));
    lastSamples.clear();
  }

  return {
    getChildProps,
    cancelStrokes,
    viewProps: {
      ref,
      ...getChildProps({ x: 0, y: 0 }),
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: () => {
        ref.current?.measureInWindow((_left, _top, pageWidth) => {
          pageScale = pageWidth / width;
        });
        // Keeps a native scroll view above the surface from intercepting the stroke.
        return true;
      },
      onResponderStart: event => emitSamples('down', event),
      onResponderMove: event => emitSamples('move', event),
      onResponderEnd: event => emitSamples('up', event),
      onResponderTerminate: cancelStrokes,
    },
  };
}

/** Reports each finger in dp from the top left of a view that is `width` dp wide. `onSample` must be stable. */
export function useTouchSurface(
  width: number,
  onSample: (sample: TouchSample) => void,
): TouchSurface {
  const ref: SurfaceRef = useRef(null);
  const surface = useMemo(
    () => createTouchSurface(ref, width, onSample),
    [width, onSample],
  );
  // A long press can open a panel, which unmounts the surface under the finger.
  useEffect(() => surface.cancelStrokes, [surface]);
  return surface;
}
