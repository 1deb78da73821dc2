import type { Subscribe } from '../core/common/emitter';

/** Adapts React Native's subscription objects to unsubscribe functions. */
export function fromNativeEvent<Event>(
  addListener: (listener: (event: Event) => void) => { remove(): void },
): Subscribe<Event> {
  return listener => {
    const subscription = addListener(listener);
    return () => subscription.remove();
  };
}
