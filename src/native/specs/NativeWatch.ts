import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Emits the scroll distance in dp. Positive scrolls down. */
  readonly onRotate: CodegenTypes.EventEmitter<number>;
  isScreenRound(): boolean;
  /** `effectId` is a `VibrationEffect.EFFECT_*` constant. */
  playVibrationEffect(effectId: number): void;
  getKeyboardStatus(): Promise<{ isEnabled: boolean; isSelected: boolean }>;
  /** Prompts from an activity of its own, so the input method can call it. */
  requestMicrophonePermission(): Promise<{
    isGranted: boolean;
    canAskAgain: boolean;
  }>;
  startSettingsActivity(): void;
  finishSettingsActivity(): void;
  /** Returns `text` to the app that sent the LAUNCH_KEYBOARD intent. */
  finishLaunchKeyboardActivity(text: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetWatch');
