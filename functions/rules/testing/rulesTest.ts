import { buildUser, toDocumentData } from '../../src/testing/documentBuilders';
import { createEmulatorProject } from '../../src/testing/emulatorProject';
import { readRules } from '../../src/testing/readRules';
import { createRulesClient } from '../../src/testing/rulesClient';

/** Each test starts with three users: ada and ben, who are friends, and eve, who is a stranger. */
export function setUpRulesTest() {
  const { projectId, loadRules, clearDocuments } = createEmulatorProject();
  const server = createRulesClient(projectId, 'owner');

  const createUser = (userId: string, friendIds: string[]) =>
    server.set(`users/${userId}`, toDocumentData(buildUser(userId, new Date(), { friendIds })));

  beforeAll(() => loadRules(readRules()));
  beforeEach(() =>
    Promise.all([createUser('ada', ['ben']), createUser('ben', ['ada']), createUser('eve', [])]),
  );
  afterEach(clearDocuments);

  return {
    /** Bypasses the rules, as the Admin SDK does. */
    server,
    ada: createRulesClient(projectId, { sub: 'ada' }),
    ben: createRulesClient(projectId, { sub: 'ben' }),
    eve: createRulesClient(projectId, { sub: 'eve' }),
    signedOut: createRulesClient(projectId),
    createSession: (userId: string, authTime: number) =>
      createRulesClient(projectId, { sub: userId, auth_time: authTime }),
  };
}
