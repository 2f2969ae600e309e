import { randomUUID } from 'node:crypto';

function getEmulatorUrl(variableName: string): string {
  const host = process.env[variableName];
  if (!host) {
    throw new Error(`${variableName} is not set. Run backend tests with "npm run test:backend".`);
  }
  return `http://${host}/emulator/v1`;
}

/** Returns a project that no other test file uses, so that files can run in parallel. */
export function createEmulatorProject() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const dataUrls = [
    `${getEmulatorUrl('FIRESTORE_EMULATOR_HOST')}/projects/${projectId}/databases/(default)/documents`,
    `${getEmulatorUrl('FIREBASE_AUTH_EMULATOR_HOST')}/projects/${projectId}/accounts`,
  ];
  return {
    projectId,
    async clearData(): Promise<void> {
      await Promise.all(dataUrls.map(url => fetch(url, { method: 'DELETE' })));
    },
  };
}
