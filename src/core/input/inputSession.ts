import type { Observable } from '../common/observable';
import type { Clock } from './clock';
import { createEditorSync } from './editorSync';
import type { CapturedText } from './keyboardController';
import type { InputEvent } from './reducer/inputEvent';
import {
  createInputState,
  type InputEffect,
  type InputEnvironment,
  type InputState,
} from './reducer/inputState';
import { isCaptureCurrent } from './reducer/insertion';
import { reduceInput } from './reducer/reduceInput';
import type { EditorRanges } from './textBuffer';
import type { EditorContent, EditorSession, TextEditor } from './textEditor';

type KeySelections = Pick<InputState, 'selectedMode' | 'selectedShift'>;

/** What a session passes on when the host app restarts input in the same kind of field. */
export interface RestartState {
  keySelections: KeySelections;
  queuedEvents: InputEvent[];
}

export interface InputSessionOptions {
  editor: TextEditor;
  session: EditorSession;
  keySelections?: KeySelections;
  environment: Observable<InputEnvironment>;
  literalEntry: boolean;
  clock: Clock;
  onEffect: (effect: InputEffect) => void;
  onChange: () => void;
}

/** Runs the reducer for one editor session. Events wait in order while the buffer reloads. */
export interface InputSession {
  getState(): InputState;
  dispatch(event: InputEvent): void;
  handleSelectionChange(ranges: EditorRanges): void;
  replaceText(captured: CapturedText, text: string): Promise<boolean>;
  close(): RestartState;
}

export function createInputSession(options: InputSessionOptions): InputSession {
  const { editor, session, environment, clock, onEffect, onChange } = options;
  const queuedEvents: InputEvent[] = [];
  let state = {
    ...createInputState(session, environment.getValue(), options.literalEntry),
    ...options.keySelections,
  };
  let isProcessing = false;
  let isClosed = false;

  const editorSync = createEditorSync({
    editor,
    session,
    clock,
    onReload: handleReload,
  });
  const unsubscribe = environment.subscribe(newEnvironment => {
    state = { ...state, environment: newEnvironment };
    // A change during an event is this session's own learning, which needs no new look-up.
    if (!isProcessing) {
      dispatch({ type: 'environmentChanged' });
    }
  });

  function processEvent(event: InputEvent): void {
    state = reduceInput(state, event);
    if (state.commands.length > 0) {
      editorSync.sendEdits(state.commands, state.buffer);
    }
    state.effects.forEach(onEffect);
  }

  function takeNextEvent(): InputEvent | undefined {
    return editorSync.isReloading() ? undefined : queuedEvents.shift();
  }

  function processQueue(): void {
    if (isProcessing) {
      return;
    }
    isProcessing = true;
    try {
      for (let event = takeNextEvent(); event; event = takeNextEvent()) {
        processEvent(event);
      }
    } finally {
      isProcessing = false;
    }
    onChange();
  }

  function dispatch(event: InputEvent): void {
    queuedEvents.push(event);
    processQueue();
  }

  function handleReload(
    content: EditorContent | null,
    hasHostEndedComposing: boolean,
  ): void {
    if (content) {
      queuedEvents.unshift({
        type: 'contentLoaded',
        content,
        hasHostEndedComposing,
      });
    }
    processQueue();
  }

  return {
    getState: () => state,
    dispatch,
    handleSelectionChange: editorSync.handleSelectionChange,
    async replaceText(captured, text) {
      // The report of a change by the host app may still be on its way.
      await editorSync.reloadContent();
      const isUnchanged =
        !isClosed &&
        !editorSync.isReloading() &&
        isCaptureCurrent(state, captured);
      if (isUnchanged) {
        dispatch({ type: 'textReplaced', captured, text });
      }
      return isUnchanged;
    },
    close() {
      isClosed = true;
      unsubscribe();
      editorSync.close();
      editor.applyEdits(session.id, [{ type: 'finishComposingText' }]);
      const { selectedMode, selectedShift } = state;
      return {
        keySelections: { selectedMode, selectedShift },
        queuedEvents: queuedEvents.splice(0),
      };
    },
  };
}
