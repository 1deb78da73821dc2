import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createEmitter } from '../../../../src/core/common/emitter';
import { createMemoryEditor } from '../../../../src/core/input/memoryEditor';
import { Keyboard, type KeyboardKind } from './Keyboard';

interface TextEntryProps {
  kind: Exclude<KeyboardKind, 'system'>;
  /** Read once, like `placeholder` and `action`. */
  initialText?: string;
  placeholder: string;
  action?: 'done' | 'next' | 'search';
  /** Replaces the suggestions. */
  stripContent?: ReactNode;
  /** `text` includes the pending word. */
  onChangeText?: (text: string) => void;
  onSubmit: (text: string) => void;
  /** Adds a Back key. */
  onBack?: () => void;
}

/** A full-screen keyboard for a field of the app. It learns nothing, and works before Nonet is the system keyboard. */
export function TextEntry({
  initialText,
  placeholder,
  action = 'done',
  onChangeText,
  onSubmit,
  ...keyboardProps
}: TextEntryProps): ReactElement {
  const [submissions] = useState(() => createEmitter<string>());
  const [editor] = useState(() =>
    createMemoryEditor({
      initialText,
      field: { action, hint: placeholder, allowsLearning: false },
      onAction: (_action, text) => submissions.emit(text),
    }),
  );
  const handleChange = useEffectEvent((text: string) => onChangeText?.(text));
  const handleSubmit = useEffectEvent(onSubmit);
  useEffect(() => editor.text.subscribe(text => handleChange(text)), [editor]);
  useEffect(
    () => submissions.subscribe(text => handleSubmit(text)),
    [submissions],
  );

  return <Keyboard {...keyboardProps} editor={editor} />;
}
