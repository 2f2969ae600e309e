// Gradle and Xcode run this in a release build, whose app would otherwise stop at launch.
import { parseAppConfig } from '@/app/appConfig';

import appConfig from '../fernday.config.json';

parseAppConfig(appConfig);
