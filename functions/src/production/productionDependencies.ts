import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createSmtpMailer } from '../auth/smtpMailer';
import { systemClock } from '../core/systemClock';
import type { Dependencies } from '../dependencies';
import { createS3MediaStore } from '../media/s3/s3MediaStore';
import { createFirestorePushSender } from '../push/firestorePushSender';
import type { Config } from './config';

export function createProductionDependencies(config: Config): Dependencies {
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    appListing: {
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
      appleTeamId: config.APPLE_TEAM_ID,
      androidCertificateFingerprints: config.ANDROID_CERTIFICATE_SHA256,
    },
    auth: getAuth(app),
    clock: systemClock,
    firestore,
    logger,
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.EMAIL_FROM }),
    mediaStore: createS3MediaStore({
      endpoint: config.MEDIA_STORE_ENDPOINT,
      bucket: config.MEDIA_STORE_BUCKET,
      region: config.MEDIA_STORE_REGION,
      accessKeyId: config.MEDIA_STORE_ACCESS_KEY_ID,
      secretAccessKey: config.MEDIA_STORE_SECRET_ACCESS_KEY,
    }),
    pushSender: createFirestorePushSender({ clock: systemClock, firestore }),
    secret: config.HASH_SECRET,
  };
}
