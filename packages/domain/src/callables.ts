import type { z } from 'zod';

import { accountRequestSchemas, type AccountResponses } from './account';
import { emailChangeRequestSchemas, type EmailChangeResponses } from './emailChange';
import { exportRequestSchemas, type ExportResponses } from './exportJob';
import { friendRequestSchemas, type FriendResponses } from './friends';
import { globeRequestSchemas, type GlobeResponses } from './globe';
import { importRequestSchemas, type ImportResponses } from './import';
import { mediaRequestSchemas, type MediaResponses } from './media';
import { momentRequestSchemas, type MomentResponses } from './moment';
import { signInRequestSchemas, type SignInResponses } from './signIn';
import { userRequestSchemas, type UserResponses } from './user';

/** The request schema of every callable function, by function name. */
export const callableRequestSchemas = {
  ...accountRequestSchemas,
  ...exportRequestSchemas,
  ...emailChangeRequestSchemas,
  ...friendRequestSchemas,
  ...globeRequestSchemas,
  ...importRequestSchemas,
  ...mediaRequestSchemas,
  ...momentRequestSchemas,
  ...signInRequestSchemas,
  ...userRequestSchemas,
};

type RequestSchemas = typeof callableRequestSchemas;

type Responses = AccountResponses &
  ExportResponses &
  EmailChangeResponses &
  FriendResponses &
  GlobeResponses &
  ImportResponses &
  MediaResponses &
  MomentResponses &
  SignInResponses &
  UserResponses;

export type CallableName = keyof RequestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<RequestSchemas[Name]>;
export type CallableResponse<Name extends CallableName> = Responses[Name];
