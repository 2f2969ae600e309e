import { createTestServices } from '@/testing/createTestServices';
import { UNDECODABLE_MEDIA } from '@/testing/fakeMediaProcessor';

import { pickAvatarPhoto } from './avatarChoice';

it('removes the copy of a picked photo that cannot be decoded', async () => {
  const services = createTestServices();
  const path = services.fileSystem.createTemporaryFile(UNDECODABLE_MEDIA);
  services.imagePicker.pickPhoto.mockResolvedValue(path);

  await expect(pickAvatarPhoto(services)).rejects.toThrow();
  expect(services.fileSystem.files.has(path)).toBe(false);
});
