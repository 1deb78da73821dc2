import type { Unsubscribe } from '../../core/common/emitter';
import {
  MAX_SURROUNDING_TEXT_LENGTH,
  type EditorEvent,
  type TextEditor,
} from '../../core/input/textEditor';
import NativeEditor, {
  type NativeSelection,
  type NativeSession,
} from '../specs/NativeEditor';
import { keyboardSetup } from '../watch/keyboardSetup';
import { decodeContent, decodeRange } from './editorContent';
import { decodeFieldInfo } from './editorInfo';
import { encodeAction, encodeEdits } from './editorCommands';

/** Reports a session only after its content is read, so earlier selection events are already part of it. */
function subscribeToSessions(
  readSession: () => Promise<NativeSession | null>,
  listener: (event: EditorEvent) => void,
): Unsubscribe {
  let isSubscribed = true;
  let reportedSessionId: number | null = null;

  async function reportStart(): Promise<void> {
    const session = await readSession();
    if (isSubscribed && session !== null && session.id !== reportedSessionId) {
      reportedSessionId = session.id;
      const field = decodeFieldInfo(session.editorInfo);
      listener({
        type: 'sessionStarted',
        session: { id: session.id, field, content: decodeContent(session) },
      });
    }
  }

  function reportSelection(event: NativeSelection): void {
    const { sessionId } = event;
    const selection = decodeRange(event.selectionStart, event.selectionEnd);
    const composingRange = decodeRange(
      event.composingStart,
      event.composingEnd,
    );
    if (sessionId === reportedSessionId && selection !== null) {
      listener({
        type: 'selectionChanged',
        sessionId,
        selection,
        composingRange,
      });
    }
  }

  // The session that ended can be a newer one that was never reported.
  function reportEnd(): void {
    const sessionId = reportedSessionId;
    reportedSessionId = null;
    if (sessionId !== null) {
      listener({ type: 'sessionEnded', sessionId });
    }
  }

  const subscriptions = [
    NativeEditor.onSessionStarted(reportStart),
    NativeEditor.onSelectionChanged(reportSelection),
    NativeEditor.onSessionEnded(reportEnd),
  ];
  // On a cold start the keyboard is shown before JavaScript has loaded.
  reportStart();

  return () => {
    isSubscribed = false;
    subscriptions.forEach(subscription => subscription.remove());
  };
}

/** Android switches only between enabled keyboards that declare support for switching. */
async function switchToNextInputMethod(): Promise<void> {
  const hasSwitched = await NativeEditor.switchToNextInputMethod();
  if (!hasSwitched) {
    await keyboardSetup.openKeyboardSettings();
  }
}

/** The text field of whichever app the input method is attached to. */
export function createSystemTextEditor(): TextEditor {
  let latestSession: Pick<NativeSession, 'id' | 'editorInfo'> | null = null;

  async function readSession(): Promise<NativeSession | null> {
    const session = await NativeEditor.readSession(MAX_SURROUNDING_TEXT_LENGTH);
    latestSession = session && {
      id: session.id,
      editorInfo: session.editorInfo,
    };
    return session;
  }

  return {
    subscribe: listener => subscribeToSessions(readSession, listener),
    readContent: async sessionId => {
      const session = await readSession();
      return session?.id === sessionId ? decodeContent(session) : null;
    },
    applyEdits: (sessionId, commands) => {
      if (latestSession?.id === sessionId) {
        NativeEditor.runCommands(
          sessionId,
          encodeEdits(latestSession.editorInfo, commands),
        );
      }
    },
    performAction: sessionId => {
      if (latestSession?.id === sessionId) {
        NativeEditor.runCommands(
          sessionId,
          encodeAction(latestSession.editorInfo),
        );
      }
    },
    switchToNextInputMethod,
  };
}
