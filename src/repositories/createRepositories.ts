import type { FileSystem } from '@/platform/fileSystem';
import type { FileTransfer } from '@/platform/fileTransfer';

import { type AccountRepository, createAccountRepository } from './accountRepository';
import { type ActivityRepository, createActivityRepository } from './activityRepository';
import { type AuthRepository, createAuthRepository } from './authRepository';
import { createEmailRepository, type EmailRepository } from './emailRepository';
import type { FirebaseClients } from './firebaseClients';
import { createFriendRepository, type FriendRepository } from './friendRepository';
import { createGlobeRepository, type GlobeRepository } from './globeRepository';
import { createImportRepository, type ImportRepository } from './importRepository';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createMomentRepository, type MomentRepository } from './momentRepository';
import { createPushRepository, type PushRepository } from './pushRepository';
import {
  createSharedMomentRepository,
  type SharedMomentRepository,
} from './sharedMomentRepository';
import { createUserRepository, type UserRepository } from './userRepository';

/** Every server call of the app. Each method rejects with an `AppError`. */
export interface Repositories {
  account: AccountRepository;
  activity: ActivityRepository;
  auth: AuthRepository;
  email: EmailRepository;
  friends: FriendRepository;
  globe: GlobeRepository;
  imports: ImportRepository;
  media: MediaStore;
  moments: MomentRepository;
  push: PushRepository;
  sharedMoments: SharedMomentRepository;
  users: UserRepository;
}

export function createRepositories(
  clients: FirebaseClients,
  device: { fileSystem: FileSystem; fileTransfer: FileTransfer },
): Repositories {
  return {
    account: createAccountRepository(clients),
    activity: createActivityRepository(clients),
    auth: createAuthRepository(clients),
    email: createEmailRepository(clients),
    friends: createFriendRepository(clients),
    globe: createGlobeRepository(clients),
    imports: createImportRepository(clients, device),
    media: createMediaStore(clients, device),
    moments: createMomentRepository(clients),
    push: createPushRepository(clients),
    sharedMoments: createSharedMomentRepository(clients),
    users: createUserRepository(clients),
  };
}
