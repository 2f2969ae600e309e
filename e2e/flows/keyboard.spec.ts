import { MAX_NOTE_LENGTH } from '@fernday/domain';
import type { Locator } from '@playwright/test';

import { createAccount, createMoment, expect, test } from '../support';
import { setFontScale } from '../support/fontScale';
import { setKeyboardVisible } from '../support/keyboard';

const FULLY_VISIBLE = { ratio: 0.99 };

function isLastLineVisible(field: Locator) {
  return field.evaluate(element => {
    const hiddenHeight = element.scrollHeight - element.scrollTop - element.clientHeight;
    return hiddenHeight < parseFloat(getComputedStyle(element).lineHeight) / 2;
  });
}

test('a full note at 200% text on a small phone stays usable above the keyboard', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account);
  const { page } = await openPhone({ account, size: 'small' });
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await page.getByRole('button', { name: 'Add a note' }).click();
  await expect(noteField).toBeFocused();
  await setFontScale(page, 2);
  await setKeyboardVisible(page, true);

  await noteField.fill(''.padEnd(MAX_NOTE_LENGTH - 1, 'A walk by the river. '));
  await noteField.press('!');

  await expect(noteField).toBeInViewport(FULLY_VISIBLE);
  await expect.poll(() => isLastLineVisible(noteField), 'the line of the caret').toBe(true);
  await expect(page.getByText('280/280')).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport(FULLY_VISIBLE);
});
