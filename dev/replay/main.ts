import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { runCommand } from '../benchmarks/support/runCommand';
import { replayLines } from './replayLines';

async function replayFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) {
    throw new Error('Usage: npm run --silent replay -- FILE');
  }
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const jsonLines = await readFile(
    resolve(process.env.INIT_CWD ?? '', filePath),
    'utf8',
  );
  await replayLines(jsonLines, console.log);
}

runCommand(() => replayFile(process.argv[2]));
