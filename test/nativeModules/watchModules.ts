import { Dimensions } from 'react-native';
import type {
  NativeSelection,
  NativeSession,
} from '../../src/native/specs/NativeEditor';
import {
  createNativeEvent,
  registerNativeModule,
} from './registerNativeModule';

const SCREEN_METRICS = { width: 192, height: 192, scale: 2, fontScale: 1 };
Dimensions.set({ window: SCREEN_METRICS, screen: SCREEN_METRICS });

let activeSession: NativeSession | null = null;

export const nativeEditor = registerNativeModule('NonetEditor', {
  onSessionStarted: createNativeEvent(),
  onSelectionChanged: createNativeEvent<NativeSelection>(),
  onSessionEnded: createNativeEvent(),
  // Kotlin reads the session later, on the main thread.
  readSession: () => Promise.resolve().then(() => activeSession),
  runCommands: jest.fn(),
  switchToNextInputMethod: jest.fn(),
});

export function createEditorInfo(overrides = {}) {
  return {
    inputType: 1,
    imeOptions: 0,
    actionId: 0,
    hintText: null,
    ...overrides,
  };
}

/** By default the session has the ID 1 and an empty plain text field. */
export function startEditorSession(overrides: Partial<NativeSession> = {}) {
  activeSession = {
    id: 1,
    editorInfo: createEditorInfo(),
    textBeforeSelection: '',
    selectedText: null,
    textAfterSelection: '',
    reportedSelectionStart: 0,
    ...overrides,
  };
  nativeEditor.onSessionStarted.emit();
}

export function endEditorSession() {
  activeSession = null;
  nativeEditor.onSessionEnded.emit();
}

export const nativeWatch = registerNativeModule('NonetWatch', {
  onRotate: createNativeEvent<number>(),
  isScreenRound: jest.fn(() => true),
  playVibrationEffect: jest.fn(),
  getKeyboardStatus: async () => ({ isEnabled: false, isSelected: false }),
  requestMicrophonePermission: jest.fn(),
  startSettingsActivity: jest.fn(),
  finishLaunchKeyboardActivity: jest.fn(),
});

export const nativeAudioRecorder = registerNativeModule('NonetAudioRecorder', {
  onLevel: createNativeEvent<number>(),
  startRecording: jest.fn(async () => {}),
  cancelRecording: () => {},
});
