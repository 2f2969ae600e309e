import { type CallableName, type CallableRequest, type CallableResponse } from '@fernday/domain';
import { type Functions, httpsCallable } from 'firebase/functions';

import { runRequest } from './runRequest';

/** Invokes the callable function `name`. Rejects with an `AppError`. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name);
  const { data } = await runRequest(() => callable(request));
  return data;
}
