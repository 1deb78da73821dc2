import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Capture also stops when the keyboard hides or the activity pauses. */
export interface Spec extends TurboModule {
  /** Emits the RMS amplitude of each block, from 0 to 1. */
  readonly onLevel: CodegenTypes.EventEmitter<number>;
  startRecording(
    sampleRateHz: number,
    blockSampleCount: number,
    maxSampleCount: number,
  ): Promise<void>;
  /** Resolves with little-endian 16-bit samples in base64. */
  finishRecording(): Promise<string>;
  cancelRecording(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetAudioRecorder');
