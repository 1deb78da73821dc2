import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Reads whole files without the base64 and UTF-8 decoding that react-native-fs
 * does in JavaScript. The error message for a missing file contains "ENOENT".
 */
export interface Spec extends TurboModule {
  /** Synchronous, because codegen allows no `ArrayBuffer` in a promise. */
  readFileBytes(absolutePath: string): ArrayBuffer;
  readFileText(absolutePath: string): Promise<string>;
  readAssetText(assetPath: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetFileReader');
