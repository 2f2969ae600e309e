import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  SECOND_MS,
} from '@fernday/domain';
import { type Functions, httpsCallable } from 'firebase/functions';

import { throwAppError } from './firebaseErrors';

const CALLABLE_TIMEOUT_MS = 30 * SECOND_MS;

/** Invokes the callable function `name`. Rejects with an `AppError`. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: CALLABLE_TIMEOUT_MS,
  });
  const { data } = await callable(request).catch(throwAppError);
  return data;
}
