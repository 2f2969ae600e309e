import { createFakeClock } from '@/testing/fakeClock';
import { createFakeFileSystem, type FakeFileSystem } from '@/testing/fakeFileSystem';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { TEST_TIME_ZONE } from '@/testing/momentFactory';

import { createUser } from '../../../functions/src/testing/factories';
import { setUpTestBackend } from '../../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../../functions/src/testing/testClients';
import { createImportRepository, type ImportRepository } from '../importRepository';
import { createMomentRepository, type MomentRepository } from '../momentRepository';
import { createFetchFileTransfer } from './fetchFileTransfer';

/** A phone on which "ada" is signed in. Its server is empty before each test. */
export interface ImportPhone {
  fileSystem: FakeFileSystem;
  imports: ImportRepository;
  moments: MomentRepository;
}

type CreatePhone = (options: { isOnline: boolean }) => ImportPhone;

export function setUpEmulatorPhones(): CreatePhone {
  const backend = setUpTestBackend();
  const { createClients, createOfflineClients } = setUpTestClients(backend);
  beforeEach(() => createUser(backend, 'ada', { friendIds: ['ben'] }));

  return ({ isOnline }) => {
    const clients = isOnline ? createClients('ada') : createOfflineClients('ada');
    const fileSystem = createFakeFileSystem();
    const fileTransfer = createFetchFileTransfer(fileSystem);
    return {
      fileSystem,
      imports: createImportRepository(clients, { fileSystem, fileTransfer }),
      moments: createMomentRepository(clients),
    };
  };
}

export function setUpFakePhones(): CreatePhone {
  return ({ isOnline }) => {
    const clock = createFakeClock(new Date().toISOString(), TEST_TIME_ZONE);
    const { fileSystem, network, repositories } = createFakeJournalServices({ clock });
    network.setOnline(isOnline);
    return { fileSystem, ...repositories };
  };
}
