import { readFileSync } from 'node:fs';

export function readJsonFile<Contents>(path: string): Contents {
  return JSON.parse(readFileSync(path, 'utf8'));
}
