import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function readProjectFile(filePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export function hasProjectFile(filePath: string) {
  return existsSync(path.join(ROOT_DIRECTORY, filePath));
}

/** Returns the first group of each match. Throws on no match, so that no test passes vacuously. */
export function findMatches(filePath: string, pattern: RegExp) {
  const matches = [...readProjectFile(filePath).matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) {
    throw new Error(`${filePath} has no match for ${pattern}`);
  }
  return matches;
}
