import { type ExportedPerson, toExportedPerson } from '@fernday/domain';
import { memoize } from 'es-toolkit/function';

import type { Dependencies } from '../dependencies';
import { readVisiblePerson } from '../friends/findUser';

export type PersonReader = (userId: string) => Promise<ExportedPerson>;

/** Returns a memoized reader of the profiles that `viewerId` may read, for one export. */
export function createPersonReader(dependencies: Dependencies, viewerId: string): PersonReader {
  return memoize(async (userId: string) => {
    const person = await readVisiblePerson(dependencies, userId, { userId: viewerId });
    return toExportedPerson(userId, person?.profile ?? null);
  });
}
