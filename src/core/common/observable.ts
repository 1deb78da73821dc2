import { createEmitter, type Subscribe } from './emitter';

/** An immutable value with change notifications. Components read it with `useObservable`. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: Subscribe<Value>;
}

export interface MutableObservable<Value> extends Observable<Value> {
  /** Notifies subscribers unless `value` is identical to the current value. */
  setValue: (value: Value) => void;
}

export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe: changes.subscribe,
    setValue: value => {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
  };
}
