import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { PreviewPage } from './preview/controls/PreviewPage';
import { createPhone } from './preview/phone/createPhone';
import { enableDragScrolling } from './preview/phone/dragScrolling';
import { eraseStaleData } from './preview/phone/eraseStaleData';
import { PHONE_READY_EVENT } from './preview/phone/phoneController';
import { PhoneScreen } from './preview/phone/PhoneScreen';
import { PREVIEW_CONFIG_URL, type PreviewConfig } from './preview/previewConfig';

/** A window up to this width is the phone. A wider one shows the phone in an iframe. */
const MAX_PHONE_WIDTH_PX = 600;

function renderPage(page: ReactNode): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(page);
}

async function startPhone(config: PreviewConfig): Promise<void> {
  await eraseStaleData(config.runId);
  const phone = await createPhone(config);
  window.phone = phone;
  window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
  enableDragScrolling();
  // In a browser, React Navigation would replace the page's title with the route name.
  Object.defineProperty(document, 'title', { value: document.title, writable: true });
  renderPage(<PhoneScreen phone={phone} />);
}

async function startPreview(): Promise<void> {
  const config: PreviewConfig = await (await fetch(PREVIEW_CONFIG_URL)).json();
  if (window.innerWidth <= MAX_PHONE_WIDTH_PX) {
    await startPhone(config);
  } else {
    renderPage(<PreviewPage config={config} />);
  }
}

void startPreview();
