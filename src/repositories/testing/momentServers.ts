import type { Moment } from '@fernday/domain';

import { createFakeMomentRepository } from '@/testing/fakeMomentRepository';
import { createFakeNetwork } from '@/testing/fakeNetwork';
import { createFakeServer, type FakeServer } from '@/testing/fakeServer';

import type { MomentFields } from '../../../functions/src/testing/documentBuilders';
import { createMoment, createUser } from '../../../functions/src/testing/factories';
import { setUpTestBackend } from '../../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../../functions/src/testing/testClients';
import { createMomentRepository, type MomentRepository } from '../momentRepository';

/** A server that is empty before each test, on which "ada" is signed in and "ben" is her friend. */
interface MomentServer {
  getRepository(): MomentRepository;
  seedMoment(fields: MomentFields): Promise<Moment>;
}

export function setUpEmulatorServer(): MomentServer {
  const backend = setUpTestBackend();
  const { createClients } = setUpTestClients(backend);
  let repository: MomentRepository;

  beforeEach(async () => {
    await createUser(backend, 'ada', { friendIds: ['ben'] });
    repository = createMomentRepository(createClients('ada'));
  });

  return { getRepository: () => repository, seedMoment: fields => createMoment(backend, fields) };
}

export function setUpFakeServer(): MomentServer {
  let server: FakeServer;

  beforeEach(() => {
    server = createFakeServer({ now: () => new Date() });
  });

  return {
    getRepository: () => createFakeMomentRepository(server, createFakeNetwork()),
    seedMoment: async fields => server.seedMoment(fields),
  };
}
