import type { Page } from '@playwright/test';

/** The iOS keyboard with its suggestion bar, on a 320×568 screen. */
const KEYBOARD_HEIGHT_PX = 253;

/** Shrinks the app above a blank keyboard, as `KeyboardAvoidingView` does only on a phone. */
export function setKeyboardVisible(page: Page, isVisible: boolean): Promise<void> {
  return page.getByTestId('app').evaluate(
    ({ style }, heightPx) => {
      style.bottom = `${heightPx}px`;
      style.boxShadow = `0 ${heightPx}px light-dark(#d1d4d9, #39393c)`;
    },
    isVisible ? KEYBOARD_HEIGHT_PX : 0,
  );
}
