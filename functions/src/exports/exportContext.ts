import type { User } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import type { PersonReader } from './personReader';

/** The dependencies and inputs of one export run. */
export interface ExportContext extends Dependencies {
  userId: string;
  user: User;
  now: Date;
  readPerson: PersonReader;
}
