import { getFunctionsUrl } from '../emulators/ports';
import type { DevRequest, DevResponses } from './devActions';

/** Invokes the dev-only callable of the emulators at `portOffset`, from Node or a browser. */
export async function callDevAction<Request extends DevRequest>(
  portOffset: number,
  request: Request,
): Promise<DevResponses[Request['action']]> {
  const response = await fetch(`${getFunctionsUrl(portOffset)}/runDevAction`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: request }),
  });
  if (!response.ok) {
    throw new Error(`${request.action} failed with ${response.status}: ${await response.text()}`);
  }
  const { result } = await response.json();
  return result;
}
