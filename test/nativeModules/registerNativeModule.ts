import { NativeModules } from 'react-native';
import { createEmitter } from '../../src/core/common/emitter';

/**
 * Makes `module` available through `TurboModuleRegistry`. Libraries look their
 * module up on import, so a test imports the mocks before the code under test.
 */
export function registerNativeModule<Module>(name: string, module: Module) {
  NativeModules[name] = module;
  return module;
}

/** A `CodegenTypes.EventEmitter` with an `emit` method for the test. */
export function createNativeEvent<Event = void>() {
  const { subscribe, emit } = createEmitter<Event>();
  const addListener = (listener: (event: Event) => void) => ({
    remove: subscribe(listener),
  });
  return Object.assign(addListener, { emit });
}

/** Lets all pending promise callbacks run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
