import type { User } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import type { PersonReader } from './personReader';

/** What the parts of one export run share. */
export interface ExportContext extends Dependencies {
  userId: string;
  user: User;
  now: Date;
  readPerson: PersonReader;
}
