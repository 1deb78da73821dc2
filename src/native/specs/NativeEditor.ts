import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The fields of `EditorInfo` with the same names. */
export type NativeEditorInfo = {
  inputType: number;
  imeOptions: number;
  actionId: number;
  hintText: string | null;
};

/** A text is null if the host app does not provide it. */
export type NativeSession = {
  id: number;
  editorInfo: NativeEditorInfo;
  textBeforeSelection: string | null;
  selectedText: string | null;
  textAfterSelection: string | null;
  /** The last offset that the host app reported, or -1. It can lag behind the texts. */
  reportedSelectionStart: number;
};

/** The arguments of `onUpdateSelection`. A range can be reversed, and is -1 to -1 if absent. */
export type NativeSelection = {
  sessionId: number;
  selectionStart: number;
  selectionEnd: number;
  composingStart: number;
  composingEnd: number;
};

export interface Spec extends TurboModule {
  readonly onSessionStarted: CodegenTypes.EventEmitter<void>;
  readonly onSelectionChanged: CodegenTypes.EventEmitter<NativeSelection>;
  readonly onSessionEnded: CodegenTypes.EventEmitter<void>;
  /** Resolves with null while the keyboard is hidden. */
  readSession(maxTextLength: number): Promise<NativeSession | null>;
  /** Each command is an `EditorCommand`. Codegen has no union types for parameters. */
  runCommands(sessionId: number, commands: ReadonlyArray<Object>): void;
  /** Resolves with false if the input method did not change. */
  switchToNextInputMethod(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetEditor');
