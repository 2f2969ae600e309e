// The entry of debug builds: the native adapters, connected to the emulators of `npm run dev`.
import 'react-native-get-random-values';
import '../global.css';

import { createAuthPersistence } from '@/platform/native/authPersistence';
import { createNativeServices } from '@/platform/native/createNativeServices';
import { registerApp } from '@/platform/native/registerApp';

import { version } from '../package.json';
import { createEmulatorClients } from './emulatorClients';

const clients = createEmulatorClients(createAuthPersistence());

registerApp(createNativeServices(clients, { version, supportEmail: 'support@fernday.test' }));
