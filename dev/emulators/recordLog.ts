import { appendFile, readFile } from 'node:fs/promises';

/** Appends to a JSON Lines file, which other emulator processes can read. */
export function appendRecord(path: string, record: object): Promise<void> {
  return appendFile(path, `${JSON.stringify(record)}\n`);
}

/** Returns the complete records of `path`, oldest first. A missing file is created empty. */
export async function readRecords<LogRecord>(path: string): Promise<LogRecord[]> {
  const content = await readFile(path, { encoding: 'utf8', flag: 'a+' });
  const lines = content.split('\n').slice(0, -1);
  return lines.map(line => JSON.parse(line));
}
