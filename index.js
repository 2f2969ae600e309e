import 'react-native-get-random-values';
import './global.css';
import '@/app/configureZod';

import { parseAppConfig } from '@/app/appConfig';
import { createAuthPersistence } from '@/app/createAuthPersistence';
import { createNativeServices } from '@/app/createNativeServices';
import { registerApp } from '@/app/registerApp';
import { createFirebaseClients } from '@/repositories/firebaseClients';

import appConfig from './fernday.config.json';
import { version } from './package.json';

const { firebase, supportEmail, inviteOrigin } = parseAppConfig(appConfig);
const clients = createFirebaseClients(firebase, createAuthPersistence());

registerApp(createNativeServices(clients, { version, supportEmail, inviteOrigin }));
