import {
  AppError,
  type CallableName,
  type CallableRequest,
  callableRequestSchemas,
  type CallableResponse,
  isErrorReason,
} from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';
import {
  type CallableFunction,
  type CallableRequest as Call,
  onCall,
} from 'firebase-functions/https';

import type { Dependencies, GetDependencies } from '../dependencies';
import { getAnonymousCaller, requireProfile, requireSignIn } from './callers';
import { throwHttpsError } from './httpsErrors';

/** Unicode normalization can expand text 18-fold, so a larger request is not parsed. */
export const MAX_REQUEST_BYTE_COUNT = 64 * 1024;

export type CallableDefinition = CallableFunction<unknown, Promise<unknown>> & { kind: 'callable' };

type DefineCallable<CallerType> = <Name extends CallableName>(
  getDependencies: GetDependencies,
  name: Name,
  handleRequest: (
    dependencies: Dependencies,
    request: CallableRequest<Name>,
    caller: CallerType,
  ) => Promise<CallableResponse<Name>>,
  options?: { maxRequestByteCount: number },
) => CallableDefinition;

function assertRequestSize({ rawRequest }: Call, maxByteCount = MAX_REQUEST_BYTE_COUNT): void {
  const byteCount = rawRequest.rawBody.length;
  if (byteCount > maxByteCount) {
    throw new AppError(
      'invalid-request',
      `The request body must be at most ${maxByteCount} bytes, received ${byteCount}`,
    );
  }
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = callableRequestSchemas[name].safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new AppError(
      isErrorReason(issue?.message) ? issue.message : 'invalid-request',
      `Invalid ${name} request: ${issue?.code} at "${issue?.path.join('.')}"`,
    );
  }
  return result.data as CallableRequest<Name>;
}

function createCallableFactory<CallerType>(
  getCaller: (call: Call, firestore: Firestore) => CallerType | Promise<CallerType>,
): DefineCallable<CallerType> {
  return (getDependencies, name, handleRequest, options) => {
    async function handleCall(call: Call): Promise<unknown> {
      assertRequestSize(call, options?.maxRequestByteCount);
      const dependencies = getDependencies();
      const caller = await getCaller(call, dependencies.firestore);
      return handleRequest(dependencies, parseRequest(name, call.data), caller);
    }
    const callable = onCall<unknown>(call => handleCall(call).catch(throwHttpsError));
    return Object.assign(callable, { kind: 'callable' as const });
  };
}

/** Defines a callable for signed-in users who have a profile. */
export const defineCallable = createCallableFactory(requireProfile);

/** Defines a callable for signed-in users, with or without a profile. */
export const defineSetupCallable = createCallableFactory(requireSignIn);

/** Defines a callable that needs no sign-in. */
export const definePublicCallable = createCallableFactory(getAnonymousCaller);
