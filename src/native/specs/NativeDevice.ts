import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  readonly onResumedRootChanged: CodegenTypes.EventEmitter<string>;
  /** The name of the React root in the resumed activity, or '' if no activity is resumed. */
  getResumedRootName(): string;
  getDeviceName(): string;
  getAppVersion(): string;
  setKeepScreenOn(isEnabled: boolean): void;
  /** `action` is a `Settings.ACTION_*` constant. Resolves with false if no activity handles it. */
  openSystemSettings(action: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetDevice');
