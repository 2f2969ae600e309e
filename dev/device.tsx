// The entry of debug builds: the native adapters, connected to the emulators of `npm run dev`.
import 'react-native-get-random-values';
import '../global.css';

import { createNativeServices } from '@/app/createNativeServices';
import { registerApp } from '@/app/registerApp';
import { createAuthPersistence } from '@/platform/native/authPersistence';

import { version } from '../package.json';
import { createEmulatorClients } from './emulatorClients';

const clients = createEmulatorClients(createAuthPersistence());

registerApp(createNativeServices(clients, { version, supportEmail: 'support@fernday.test' }));
