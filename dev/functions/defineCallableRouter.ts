import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import type { FunctionDefinitions } from '../../functions/src/core/functionDefinitions';

/**
 * Defines a function that serves each callable of `definitions` at `/{name}`. The emulator starts
 * a process for each function that is called, which takes seconds.
 */
export function defineCallableRouter(definitions: FunctionDefinitions): HttpsFunction {
  return onRequest(async (request, response) => {
    const definition = definitions[request.path.slice(1)];
    if (definition?.kind === 'callable') {
      await definition(request, response);
    } else {
      response.sendStatus(404);
    }
  });
}
