import type { CancelTimer, Clock } from './clock';
import {
  createTextBuffer,
  hasSameRanges,
  isSameRange,
  type EditorRanges,
} from './textBuffer';
import {
  MAX_SURROUNDING_TEXT_LENGTH,
  type EditCommand,
  type EditorContent,
  type EditorSession,
  type TextEditor,
} from './textEditor';

/** A field that rejects an edit, as at its maximum length, sends no echo. */
const ECHO_TIMEOUT_MS = 1000;

/** In UTF-16 code units. The buffer is read again before the cursor can leave it. */
const MAX_CURSOR_DISTANCE = MAX_SURROUNDING_TEXT_LENGTH / 2;

export interface EditorSyncOptions {
  editor: TextEditor;
  session: EditorSession;
  clock: Clock;
  /** `content` is null if the editor could not be read. */
  onReload: (
    content: EditorContent | null,
    hasHostEndedComposing: boolean,
  ) => void;
}

/** Tells the late echoes of one session's edits from the host app's changes, and reloads after those. */
export interface EditorSync {
  /** `ranges` are the local buffer's after `commands`. */
  sendEdits(commands: readonly EditCommand[], ranges: EditorRanges): void;
  handleSelectionChange(ranges: EditorRanges): void;
  reloadContent(): Promise<void>;
  /** No edit may be sent while this is true, or the content that arrives would lack it. */
  isReloading(): boolean;
  close(): void;
}

export function createEditorSync({
  editor,
  session,
  clock,
  onReload,
}: EditorSyncOptions): EditorSync {
  let reportedRanges: EditorRanges = createTextBuffer(session.content);
  let expectedEchoes: EditorRanges[] = [];
  let loadedOffset = session.content.selectionStart;
  let currentRead: Promise<EditorContent | null> | null = null;
  let cancelEchoTimer: CancelTimer | undefined;

  /** A report with another selection than `content` is older than our last edit, and proves nothing. */
  function hasHostEndedComposing(content: EditorContent): boolean {
    const { selection, composingRange } = reportedRanges;
    return (
      isSameRange(selection, createTextBuffer(content).selection) &&
      composingRange?.end !== selection.end
    );
  }

  async function reloadContent(): Promise<void> {
    cancelEchoTimer?.();
    // Typing goes on from the local buffer if the editor cannot be read.
    const read = editor.readContent(session.id).catch(() => null);
    currentRead = read;
    const content = await read;
    if (read === currentRead) {
      currentRead = null;
      loadedOffset = content?.selectionStart ?? loadedOffset;
      onReload(content, content !== null && hasHostEndedComposing(content));
    }
  }

  function expectEcho({ selection, composingRange }: EditorRanges): void {
    expectedEchoes.push({ selection, composingRange });
    cancelEchoTimer?.();
    cancelEchoTimer = clock.startTimer(reloadContent, ECHO_TIMEOUT_MS);
  }

  return {
    sendEdits(commands, ranges) {
      const previousRanges =
        expectedEchoes[expectedEchoes.length - 1] ?? reportedRanges;
      if (!hasSameRanges(ranges, previousRanges)) {
        expectEcho(ranges);
      }
      editor.applyEdits(session.id, commands);
      if (
        Math.abs(ranges.selection.start - loadedOffset) > MAX_CURSOR_DISTANCE
      ) {
        reloadContent();
      }
    },
    handleSelectionChange(ranges) {
      reportedRanges = ranges;
      const index = expectedEchoes.findIndex(echo =>
        hasSameRanges(echo, ranges),
      );
      // Android coalesces echoes, so one also confirms all earlier edits.
      expectedEchoes = index === -1 ? [] : expectedEchoes.slice(index + 1);
      if (index === -1) {
        reloadContent();
      } else if (expectedEchoes.length === 0) {
        cancelEchoTimer?.();
      }
    },
    reloadContent,
    isReloading: () => currentRead !== null,
    close() {
      cancelEchoTimer?.();
      currentRead = null;
    },
  };
}
