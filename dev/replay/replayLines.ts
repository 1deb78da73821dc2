import { runScenario } from './runScenario';
import { parseScenario } from './scenario';

/** Writes one line of JSON per scenario. Throws an error that names the first malformed line. */
export async function replayLines(
  jsonLines: string,
  writeLine: (line: string) => void,
): Promise<void> {
  for (const [index, line] of jsonLines.split('\n').entries()) {
    if (line.trim() === '') {
      continue;
    }
    try {
      writeLine(JSON.stringify(await runScenario(parseScenario(line.trim()))));
    } catch (error) {
      throw new Error(`line ${index + 1}: ${(error as Error).message}`, {
        cause: error,
      });
    }
  }
}
