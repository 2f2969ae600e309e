import { randomUUID } from 'node:crypto';

type EmulatorVariable = 'FIREBASE_AUTH_EMULATOR_HOST' | 'FIRESTORE_EMULATOR_HOST';

export function getEmulatorUrl(variableName: EmulatorVariable): URL {
  const host = process.env[variableName];
  if (!host) {
    throw new Error(`${variableName} is not set. Run backend tests with "npm run test:backend".`);
  }
  return new URL(`http://${host}`);
}

async function sendRequest(url: string, request: RequestInit): Promise<void> {
  const response = await fetch(url, request);
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${request.method} ${url} failed with ${response.status}: ${responseText}`);
  }
}

/** Returns a project that no other test file uses, so that files can run in parallel. */
export function createEmulatorProject() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const firestoreUrl = `${getEmulatorUrl('FIRESTORE_EMULATOR_HOST')}emulator/v1/projects/${projectId}`;
  const authUrl = `${getEmulatorUrl('FIREBASE_AUTH_EMULATOR_HOST')}emulator/v1/projects/${projectId}`;

  return {
    projectId,
    loadRules: (content: string) =>
      sendRequest(`${firestoreUrl}:securityRules`, {
        method: 'PUT',
        body: JSON.stringify({ rules: { files: [{ content }] } }),
      }),
    clearDocuments: () =>
      sendRequest(`${firestoreUrl}/databases/(default)/documents`, { method: 'DELETE' }),
    clearAuthUsers: () => sendRequest(`${authUrl}/accounts`, { method: 'DELETE' }),
  };
}
