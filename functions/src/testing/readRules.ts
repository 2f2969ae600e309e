import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readRules(): string {
  return readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');
}
