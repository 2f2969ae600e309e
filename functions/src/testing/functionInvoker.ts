import type { CallableName, CallableRequest, CallableResponse } from '@fernday/domain';
import type { CallableRequest as Call } from 'firebase-functions/https';

import type { FunctionDefinitions } from '../core/functionDefinitions';

/** Runs callables and jobs in this process, without the Functions emulator. */
export function createFunctionInvoker(definitions: FunctionDefinitions) {
  /** Invokes a callable as `userId`, or signed out when it is null. */
  async function invokeCallable<Name extends CallableName>(
    name: Name,
    userId: string | null,
    data: CallableRequest<Name>,
    { ipAddress = '203.0.113.1', authTime = 0 } = {},
  ): Promise<CallableResponse<Name>> {
    const definition = definitions[name];
    if (definition?.kind !== 'callable') {
      throw new Error(`createFunctions defines no callable named "${name}"`);
    }
    const auth = userId === null ? undefined : { uid: userId, token: { auth_time: authTime } };
    const rawRequest = {
      headers: { 'x-forwarded-for': ipAddress },
      rawBody: Buffer.from(JSON.stringify({ data })),
    };
    const response = await definition.run({ data, auth, rawRequest } as unknown as Call);
    return response as CallableResponse<Name>;
  }

  async function runJob(name: string): Promise<void> {
    const definition = definitions[name];
    if (definition?.kind !== 'job') {
      throw new Error(`createFunctions defines no job named "${name}"`);
    }
    await definition.run({ scheduleTime: new Date().toISOString() });
  }

  return { invokeCallable, runJob };
}
