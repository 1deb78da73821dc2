import { createEmitter } from '../common/emitter';
import { createObservable, type Observable } from '../common/observable';
import type { WatchScreen } from '../device/watchHardware';
import type { WordUsage } from '../dictionary/learning';
import { computeKeyboardLayout } from '../touch/keyboardLayout';
import type { StrokeContext } from '../touch/stroke';
import { createStrokeRecognizer } from '../touch/strokeRecognizer';
import {
  startTouchTimer,
  systemClock,
  type CancelTimer,
  type Clock,
} from './clock';
import { createInputSession, type InputSession } from './inputSession';
import type { KeyboardController, KeyboardRequest } from './keyboardController';
import type { KeyboardSnapshot } from './keyboardSnapshot';
import type { InputEvent } from './reducer/inputEvent';
import { getMode } from './reducer/inputMode';
import type { InputEffect, InputEnvironment } from './reducer/inputState';
import { captureText } from './reducer/insertion';
import { getCycleTimeoutMs } from './reducer/reduceInput';
import { createSnapshot } from './reducer/snapshot';
import type { EditorEvent, EditorSession, TextEditor } from './textEditor';

export interface KeyboardControllerOptions {
  editor: TextEditor;
  screen: WatchScreen;
  /** For spelling a word or a search term: multi-tap, without aliases, automatic spaces or learning. */
  literalEntry?: boolean;
  clock?: Clock;
}

/** The controller's access to the user's settings and dictionaries. */
export interface KeyboardData {
  environment: Observable<InputEnvironment>;
  /** Never called for a password field or a field that forbids learning. */
  recordUsage: (usage: WordUsage) => void;
  onSessionEnd: () => void;
}

export function createKeyboardController(
  {
    editor,
    screen,
    literalEntry = false,
    clock = systemClock,
  }: KeyboardControllerOptions,
  { environment, recordUsage, onSessionEnd }: KeyboardData,
): KeyboardController {
  const layout = computeKeyboardLayout(screen);
  const snapshot = createObservable<KeyboardSnapshot | null>(null);
  const requests = createEmitter<KeyboardRequest>();
  let session: InputSession | null = null;
  let cancelCycleTimer: CancelTimer | undefined;

  const { cancelStroke, ...touchInput } = createStrokeRecognizer({
    layout,
    clock,
    getContext: getStrokeContext,
    onGesture: dispatch,
    onHaptic: effect => requests.emit({ type: 'playHaptic', effect }),
  });
  touchInput.pressedKeys.subscribe(restartCycleTimer);

  function dispatch(event: InputEvent): void {
    session?.dispatch(event);
  }

  function getStrokeContext(): StrokeContext | null {
    const state = session?.getState();
    return state
      ? {
          mode: getMode(state),
          isWordPending: state.buffer.composingRange !== null,
        }
      : null;
  }

  /** The multi-tap timeout runs only while no key is held. */
  function restartCycleTimer(): void {
    cancelCycleTimer?.();
    const timeoutMs = session && getCycleTimeoutMs(session.getState());
    if (timeoutMs !== null && touchInput.pressedKeys.getValue().length === 0) {
      cancelCycleTimer = startTouchTimer(
        clock,
        () => dispatch({ type: 'cycleTimedOut' }),
        timeoutMs,
      );
    }
  }

  function publishState(): void {
    restartCycleTimer();
    snapshot.setValue(session && createSnapshot(session.getState()));
  }

  function runEffect(effect: InputEffect, sessionId: number): void {
    switch (effect.type) {
      case 'recordUsage':
        return recordUsage({ ...effect.usage, usedAt: clock.getTime() });
      case 'open':
        return requests.emit(effect);
      case 'performAction':
        return editor.performAction(sessionId);
      case 'switchInputMethod':
        return editor.switchToNextInputMethod();
    }
  }

  /** Drops the buffered text. */
  function endSession(): void {
    session?.close();
    session = null;
    cancelStroke();
  }

  function startSession(editorSession: EditorSession): void {
    const isRestart =
      session?.getState().field.type === editorSession.field.type;
    if (!isRestart) {
      endSession();
    }
    const restartState = session?.close();
    session = createInputSession({
      editor,
      session: editorSession,
      keySelections: restartState?.keySelections,
      environment,
      literalEntry,
      clock,
      onEffect: effect => runEffect(effect, editorSession.id),
      onChange: publishState,
    });
    restartState?.queuedEvents.forEach(dispatch);
    publishState();
  }

  function handleEditorEvent(event: EditorEvent): void {
    if (event.type === 'sessionStarted') {
      startSession(event.session);
    } else if (event.sessionId !== session?.getState().sessionId) {
      return;
    } else if (event.type === 'selectionChanged') {
      session.handleSelectionChange(event);
    } else {
      endSession();
      publishState();
      onSessionEnd();
    }
  }

  return {
    ...touchInput,
    layout,
    snapshot,
    onRequest: requests.subscribe,
    connect() {
      const unsubscribe = editor.subscribe(handleEditorEvent);
      return () => {
        unsubscribe();
        endSession();
        publishState();
      };
    },
    pressKey(key) {
      requests.emit({ type: 'playHaptic', effect: 'keyPress' });
      dispatch({ type: 'keyPressed', key, touch: null });
    },
    longPressKey(key) {
      requests.emit({ type: 'playHaptic', effect: 'longPress' });
      dispatch({ type: 'keyLongPressed', key });
    },
    selectStripItem(index) {
      const item = snapshot.getValue()?.strip.items[index];
      if (item) {
        dispatch({ type: 'stripItemSelected', item });
      }
    },
    insertSymbol: symbol => dispatch({ type: 'symbolInserted', symbol }),
    insertText: text => dispatch({ type: 'textInserted', text }),
    insertAddedWord: ({ text }) => dispatch({ type: 'wordAdded', text }),
    captureText() {
      dispatch({ type: 'commitRequested' });
      return session && captureText(session.getState());
    },
    replaceText: async (captured, text) =>
      session?.replaceText(captured, text) ?? false,
    moveCursor: graphemeCount =>
      dispatch({ type: 'cursorMoved', graphemeCount }),
    rotateCrown: stepCount => dispatch({ type: 'crownRotated', stepCount }),
    recomposeWord: previewOffset =>
      dispatch({ type: 'previewTapped', previewOffset }),
  };
}
