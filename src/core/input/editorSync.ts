import type { CancelTimer, Clock } from './clock';
import {
  createTextBuffer,
  hasSameRanges,
  isSameRange,
  sliceText,
  type EditorRanges,
  type TextBuffer,
} from './textBuffer';
import {
  MAX_SURROUNDING_TEXT_LENGTH,
  type EditCommand,
  type EditorContent,
  type EditorSession,
  type TextEditor,
} from './textEditor';

/**
 * The pause after which the buffer is compared with the field. Echoes carry only
 * ranges, so they cannot reveal a rejected edit or a change of equal length.
 */
const VERIFICATION_DELAY_MS = 1000;

/** The UTF-16 code units that are compared on each side of the selection. */
const VERIFIED_LENGTH = 64;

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
  /** `buffer` is the local buffer after `commands`. */
  sendEdits(commands: readonly EditCommand[], buffer: TextBuffer): void;
  handleSelectionChange(ranges: EditorRanges): void;
  reloadContent(): Promise<void>;
  /** No edit may be sent while this is true, or the content that arrives would lack it. */
  isReloading(): boolean;
  close(): void;
}

/** Ignores letter case, so that a field that converts to capitals does not end the pending word. */
function isSameNearSelection(first: TextBuffer, second: TextBuffer): boolean {
  const start = first.selection.start - VERIFIED_LENGTH;
  const end = first.selection.end + VERIFIED_LENGTH;
  return (
    isSameRange(first.selection, second.selection) &&
    sliceText(first, start, end).toLowerCase() ===
      sliceText(second, start, end).toLowerCase()
  );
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
  let sentBuffer: TextBuffer | null = null;
  let cancelVerification: CancelTimer | undefined;

  /** A report with another selection than `content` is older than our last edit, and proves nothing. */
  function hasHostEndedComposing(content: EditorContent): boolean {
    const { selection, composingRange } = reportedRanges;
    return (
      isSameRange(selection, createTextBuffer(content).selection) &&
      composingRange?.end !== selection.end
    );
  }

  /** Typing goes on from the local buffer if the editor cannot be read. */
  function readContent(): Promise<EditorContent | null> {
    return editor.readContent(session.id).catch(() => null);
  }

  async function reloadContent(): Promise<void> {
    const read = readContent();
    currentRead = read;
    const content = await read;
    if (read === currentRead) {
      currentRead = null;
      loadedOffset = content?.selectionStart ?? loadedOffset;
      onReload(content, content !== null && hasHostEndedComposing(content));
    }
  }

  /** Unlike a reload, this holds back no key press. */
  async function verifyBuffer(buffer: TextBuffer): Promise<void> {
    const content = await readContent();
    if (content && buffer === sentBuffer) {
      expectedEchoes = [];
      if (!isSameNearSelection(buffer, createTextBuffer(content))) {
        await reloadContent();
      }
    }
  }

  return {
    sendEdits(commands, buffer) {
      const { selection, composingRange } = buffer;
      const previousRanges =
        expectedEchoes[expectedEchoes.length - 1] ?? reportedRanges;
      if (!hasSameRanges(buffer, previousRanges)) {
        expectedEchoes.push({ selection, composingRange });
      }
      sentBuffer = buffer;
      cancelVerification?.();
      cancelVerification = clock.startTimer(
        () => verifyBuffer(buffer),
        VERIFICATION_DELAY_MS,
      );
      editor.applyEdits(session.id, commands);
      if (Math.abs(selection.start - loadedOffset) > MAX_CURSOR_DISTANCE) {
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
      }
    },
    reloadContent,
    isReloading: () => currentRead !== null,
    close() {
      cancelVerification?.();
      sentBuffer = null;
      currentRead = null;
    },
  };
}
