import { execFileSync } from 'node:child_process';

/** `scriptPath` is relative to node_modules. Throws if the script fails. */
export function runNodeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [`node_modules/${scriptPath}`, ...args], {
    stdio: 'inherit',
  });
}
