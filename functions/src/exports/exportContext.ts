import type { User } from '@fernday/domain';

import { readUser } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { createPersonReader, type PersonReader } from './personReader';

/** The dependencies and inputs of one export run. */
export interface ExportContext extends Dependencies {
  userId: string;
  user: User;
  /** The start of the run. */
  now: Date;
  readPerson: PersonReader;
}

export async function createExportContext(
  dependencies: Dependencies,
  userId: string,
): Promise<ExportContext> {
  const { clock, firestore } = dependencies;
  const user = await readUser(firestore, userId);
  if (!user) {
    throw new Error(`users/${userId} does not exist`);
  }
  return {
    ...dependencies,
    userId,
    user,
    now: clock.now(),
    readPerson: createPersonReader(dependencies, userId),
  };
}
