import {
  createObservable,
  type Observable,
} from '../../src/core/common/observable';
import {
  systemClock,
  type CancelTimer,
  type Clock,
} from '../../src/core/input/clock';
import {
  createMemoryEditor,
  type MemoryEditor,
} from '../../src/core/input/memoryEditor';
import type {
  EditorEvent,
  FieldAction,
  FieldInfo,
} from '../../src/core/input/textEditor';

export interface FakeTextEditorOptions {
  initialText?: string;
  field?: Partial<FieldInfo>;
  /** Edits apply at once, but each 'selectionChanged' event arrives this much later. */
  echoDelayMs?: number;
  /** A delayed event is dropped if a newer one follows before it arrives. */
  coalescesEchoes?: boolean;
  clock?: Clock;
}

export interface PerformedAction {
  action: FieldAction | 'switchInputMethod';
  /** The field's text at that moment. */
  text: string;
}

/** A text field of a host app. It starts focused. */
export interface FakeTextEditor extends MemoryEditor {
  performedActions: Observable<readonly PerformedAction[]>;
  setEchoDelay(delayMs: number): void;
}

export function createFakeTextEditor(
  options: FakeTextEditorOptions = {},
): FakeTextEditor {
  const { initialText, field, coalescesEchoes, clock = systemClock } = options;
  const performedActions = createObservable<readonly PerformedAction[]>([]);
  let echoDelayMs = options.echoDelayMs ?? 0;

  const editor = createMemoryEditor({
    initialText,
    field,
    onAction: recordAction,
    onSwitchInputMethod: () => recordAction('switchInputMethod'),
  });

  function recordAction(action: PerformedAction['action']): void {
    const text = editor.text.getValue();
    performedActions.setValue([
      ...performedActions.getValue(),
      { action, text },
    ]);
  }

  return {
    ...editor,
    performedActions,
    setEchoDelay(delayMs) {
      echoDelayMs = delayMs;
    },
    subscribe(listener) {
      const echoTimers = new Set<CancelTimer>();

      function cancelEchoes(): void {
        echoTimers.forEach(cancelTimer => cancelTimer());
        echoTimers.clear();
      }

      function delayEcho(event: EditorEvent): void {
        if (coalescesEchoes) {
          cancelEchoes();
        }
        const cancelTimer = clock.startTimer(() => {
          echoTimers.delete(cancelTimer);
          listener(event);
        }, echoDelayMs);
        echoTimers.add(cancelTimer);
      }

      const unsubscribe = editor.subscribe(event =>
        event.type === 'selectionChanged' && echoDelayMs > 0
          ? delayEcho(event)
          : listener(event),
      );
      return () => {
        unsubscribe();
        cancelEchoes();
      };
    },
  };
}
