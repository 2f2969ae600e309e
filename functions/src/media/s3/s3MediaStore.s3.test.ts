import { testMediaStoreContract } from '../testing/mediaStoreContract';
import { createS3Client, type S3Config } from './s3Client';
import { createS3MediaStore } from './s3MediaStore';

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set. See "Media store" in docs/deployment.md.`);
  }
  return value;
}

const config: S3Config = {
  endpoint: requireVariable('MEDIA_STORE_ENDPOINT'),
  accessKeyId: requireVariable('MEDIA_STORE_ACCESS_KEY_ID'),
  secretAccessKey: requireVariable('MEDIA_STORE_SECRET_ACCESS_KEY'),
  bucket: process.env.MEDIA_STORE_BUCKET ?? 'fernday-test',
  region: process.env.MEDIA_STORE_REGION ?? 'us-east-1',
};

beforeAll(async () => {
  const client = createS3Client(config);
  const bucket = await client.sendIfExists({ method: 'HEAD', key: '' });
  if (!bucket) {
    await client.send({ method: 'PUT', key: '' });
  }
});

testMediaStoreContract(createS3MediaStore(config));

it('rejects a read with incorrect credentials instead of reporting a missing key', async () => {
  const store = createS3MediaStore({ ...config, secretAccessKey: 'incorrect' });

  await expect(store.getStream('contract-test/photo.jpg')).rejects.toThrow('failed with 403');
});
