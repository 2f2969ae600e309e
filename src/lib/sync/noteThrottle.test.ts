import { SECOND_MS } from '@fernday/domain';

import { SEAL_TIME, startPhoneWithDraft, type TestPhone } from '@/lib/journal/testing/testPhone';

import { NOTE_WRITE_INTERVAL_MS } from './noteThrottle';

async function typeNote(phone: TestPhone, note: string) {
  for (let length = 1; length <= note.length; length += 1) {
    await phone.updateDetails({ note: note.slice(0, length) });
  }
}

it('sends only the first and the last of a burst of keystrokes', async () => {
  const phone = await startPhoneWithDraft();
  phone.server.usage.documentWriteCount = 0;

  await typeNote(phone, 'Low tide');
  await phone.advanceTime(NOTE_WRITE_INTERVAL_MS);

  expect(phone.getServerMoment()?.note).toBe('Low tide');
  expect(phone.server.usage.documentWriteCount).toBe(2);
});

it('sends a delayed note when the app leaves the foreground', async () => {
  const phone = await startPhoneWithDraft();
  await typeNote(phone, 'Low tide');

  await phone.setActive(false);

  expect(phone.getServerMoment()?.note).toBe('Low tide');
});

it('does not delay a note just before midnight', async () => {
  const phone = await startPhoneWithDraft();
  await phone.setTime(SEAL_TIME - SECOND_MS);

  await typeNote(phone, 'Low tide');

  expect(phone.getServerMoment()?.note).toBe('Low tide');
});
