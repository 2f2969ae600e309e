import type { FileSystem } from '@/platform/fileSystem';
import type { FileTransfer } from '@/platform/fileTransfer';

import { type AuthRepository, createAuthRepository } from './authRepository';
import type { FirebaseClients } from './firebaseClients';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createMomentRepository, type MomentRepository } from './momentRepository';
import { createUserRepository, type UserRepository } from './userRepository';

/** Every server call of the app. Each method rejects with an `AppError`. */
export interface Repositories {
  auth: AuthRepository;
  media: MediaStore;
  moments: MomentRepository;
  users: UserRepository;
}

export function createRepositories(
  clients: FirebaseClients,
  device: { fileSystem: FileSystem; fileTransfer: FileTransfer },
): Repositories {
  return {
    auth: createAuthRepository(clients),
    media: createMediaStore(clients, device),
    moments: createMomentRepository(clients),
    users: createUserRepository(clients),
  };
}
