import 'react-native-get-random-values';
import './global.css';

import { parseAppConfig } from '@/platform/native/appConfig';
import { createAuthPersistence } from '@/platform/native/authPersistence';
import { createNativeServices } from '@/platform/native/createNativeServices';
import { registerApp } from '@/platform/native/registerApp';
import { createFirebaseClients } from '@/repositories/firebaseClients';

import appConfig from './fernday.config.json';
import { version } from './package.json';

const { firebase, supportEmail } = parseAppConfig(appConfig);
const clients = createFirebaseClients(firebase, createAuthPersistence());

registerApp(createNativeServices(clients, { version, supportEmail }));
