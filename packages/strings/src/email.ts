import { type LocalDate, MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@fernday/domain';
import { escape as escapeHtml } from 'es-toolkit/string/escape';

import { formatLocalDate } from './dates';

const EXPIRY_TEXT = `It works once, for the next ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes.`;
const UNREQUESTED_CODE_TEXT = 'If you didn’t ask for it, you can ignore this email.';
const SIGN_OUT_TEXT = 'choose “Sign out other phones” in Settings.';

interface EmailContent {
  subject: string;
  body: string;
  code?: string;
  footer: string;
}

interface EmailText {
  subject: string;
  text: string;
  html: string;
}

function renderEmail({ subject, body, code = '', footer }: EmailContent): EmailText {
  const codeHtml =
    code &&
    `<p style="padding:16px;border-radius:14px;background:#E3F2EB;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
  return {
    subject,
    text: `${[body, code, footer].filter(Boolean).join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en-GB">
  <body style="margin:0;padding:32px 16px;background:#F9FBFA;color:#1B221F;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:400px;margin:auto;padding:32px;border:1px solid #DCE5E0;border-radius:20px;background:#FFFFFF">
      <h1 style="margin:0;color:#347F5C;font-size:24px">Fernday</h1>
      <p>${escapeHtml(body)}</p>
      ${codeHtml}
      <p style="margin:0;color:#5C6C65;font-size:14px">${escapeHtml(footer)}</p>
    </div>
  </body>
</html>`,
  };
}

export function getSignInEmailText(code: string): EmailText {
  return renderEmail({
    subject: `${code} is your Fernday code`,
    body: 'Enter this code in Fernday to sign in.',
    code,
    footer: `${EXPIRY_TEXT} ${UNREQUESTED_CODE_TEXT}`,
  });
}

export function getNewEmailCodeText(code: string): EmailText {
  return renderEmail({
    subject: `${code} confirms your new Fernday email`,
    body: 'Enter this code in Fernday to use this address for your journal.',
    code,
    footer: `${EXPIRY_TEXT} ${UNREQUESTED_CODE_TEXT}`,
  });
}

/** `newEmail` stays in ASCII, so that a look-alike domain cannot pass for the user's own. */
export function getCurrentEmailCodeText(code: string, newEmail: string): EmailText {
  return renderEmail({
    subject: `${code} is your code to change your Fernday email`,
    body: `Enter this code in Fernday to move your journal to ${newEmail}.`,
    code,
    footer: `${EXPIRY_TEXT} If this wasn’t you, give it to nobody. Sign in to Fernday and ${SIGN_OUT_TEXT}`,
  });
}

export function getScheduledChangeText(newEmail: string, dueDate: LocalDate): EmailText {
  return renderEmail({
    subject: 'Your Fernday email is about to change',
    body: `A phone that is signed in to your journal asked to move it to ${newEmail}. That happens on ${formatLocalDate(dueDate, 'weekdayDayMonth')}. To cancel it, sign in to Fernday with this address before then, or cancel it in Settings.`,
    footer: `If this wasn’t you, also ${SIGN_OUT_TEXT}`,
  });
}

const CHANGE_RESULTS = {
  applied: {
    subject: 'Your Fernday email has changed',
    body: 'The wait is over. From now on, this address opens your journal.',
    footer: 'Your phones will ask you to sign in with it. Nothing on them is lost.',
  },
  'email-taken': {
    subject: 'Your Fernday email couldn’t be changed',
    body: 'This address started a journal of its own during the wait, so yours keeps its old address.',
    footer: 'You can choose another address in Settings.',
  },
};

export function getChangeResultText(result: keyof typeof CHANGE_RESULTS): EmailText {
  return renderEmail(CHANGE_RESULTS[result]);
}
