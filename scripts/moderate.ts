import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { systemClock } from '../functions/src/core/systemClock';
import { runModerationCommand } from '../functions/src/globe/moderation/runModerationCommand';
import { createS3MediaStore } from '../functions/src/media/s3/s3MediaStore';

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    console.error(`The environment variable ${name} is not set. See docs/moderation.md.`);
    process.exit(1);
  }
  return value;
}

const projectId = requireVariable('GOOGLE_CLOUD_PROJECT');
const mediaStore = createS3MediaStore({
  endpoint: requireVariable('MEDIA_STORE_ENDPOINT'),
  bucket: requireVariable('MEDIA_STORE_BUCKET'),
  region: requireVariable('MEDIA_STORE_REGION'),
  accessKeyId: requireVariable('MEDIA_STORE_ACCESS_KEY_ID'),
  secretAccessKey: requireVariable('MEDIA_STORE_SECRET_ACCESS_KEY'),
});
const firestore = getFirestore(initializeApp({ projectId }));

void runModerationCommand(
  { clock: systemClock, firestore, mediaStore },
  process.argv.slice(2),
  console,
).then(exitCode => {
  process.exitCode = exitCode;
});
