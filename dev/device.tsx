// The entry of debug builds: the native adapters, connected to the emulators of `npm run dev`.
import 'react-native-get-random-values';
import '../global.css';
import '@/app/configureZod';

import { createAuthPersistence } from '@/app/createAuthPersistence';
import { createNativeServices } from '@/app/createNativeServices';
import { registerApp } from '@/app/registerApp';

import { version } from '../package.json';
import { DeviceCameraView } from './DeviceCameraView';
import { createEmulatorClients } from './emulatorClients';
import { getFunctionsUrl } from './emulators/ports';

const clients = createEmulatorClients(createAuthPersistence());
const services = createNativeServices(clients, {
  version,
  supportEmail: 'support@fernday.test',
  inviteOrigin: getFunctionsUrl(),
});

registerApp({ ...services, CameraView: DeviceCameraView });
