import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * The `AssetReader` for Node, where npm scripts run in the project root. It
 * reads synchronously, so that it also completes under fake timers.
 */
export async function readAssetFromDisk(
  assetPath: string,
): Promise<Uint8Array> {
  return new Uint8Array(readFileSync(join('assets', assetPath)));
}
