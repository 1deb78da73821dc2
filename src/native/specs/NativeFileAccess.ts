import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Reads and writes whole files without the base64 and UTF-8 conversions that
 * react-native-fs does in JavaScript. An error message contains the errno name.
 */
export interface Spec extends TurboModule {
  /** Synchronous, because codegen allows no `ArrayBuffer` in a promise. */
  readFileBytes(absolutePath: string): ArrayBuffer;
  readFileText(absolutePath: string): Promise<string>;
  writeFileText(absolutePath: string, text: string): Promise<void>;
  readAssetText(assetPath: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetFileAccess');
