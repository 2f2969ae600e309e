import { createFakeJournalServices } from '@/testing/fakeJournalServices';

import { assertDownloadComplete } from './assertDownloadComplete';

function checkFiveByteFile(responseHeaders: Record<string, string>) {
  const { fileSystem } = createFakeJournalServices();
  return assertDownloadComplete(
    fileSystem,
    fileSystem.createTemporaryFile('beach'),
    responseHeaders,
  );
}

it('accepts a file of the announced length', async () => {
  await expect(checkFiveByteFile({ 'Content-Length': '5' })).resolves.toBeUndefined();
});

it('rejects a truncated file', async () => {
  await expect(checkFiveByteFile({ 'Content-Length': '6' })).rejects.toThrow('Expected 6 bytes');
});

it('accepts any file when the response has no Content-Length', async () => {
  await expect(checkFiveByteFile({})).resolves.toBeUndefined();
});
