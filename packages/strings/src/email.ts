import { MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@fernday/domain';

const INSTRUCTION = 'Enter this code in Fernday to sign in.';
const VALIDITY = `It works once, for the next ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes.`;
const REASSURANCE = 'If you didn’t ask for it, you can ignore this email.';

interface EmailText {
  subject: string;
  text: string;
  html: string;
}

/** `code` holds only digits, so it needs no HTML escaping. */
export function getSignInEmailText(code: string): EmailText {
  return {
    subject: `${code} is your Fernday code`,
    text: `${INSTRUCTION}\n\n${code}\n\n${VALIDITY} ${REASSURANCE}\n`,
    html: `<!doctype html>
<html lang="en-GB">
  <body style="margin:0;padding:32px 16px;background:#F9FBFA;color:#1B221F;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:400px;margin:auto;padding:32px;border:1px solid #DCE5E0;border-radius:20px;background:#FFFFFF">
      <h1 style="margin:0;color:#347F5C;font-size:24px">Fernday</h1>
      <p>${INSTRUCTION}</p>
      <p style="padding:16px;border-radius:14px;background:#E3F2EB;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;color:#5C6C65;font-size:14px">${VALIDITY} ${REASSURANCE}</p>
    </div>
  </body>
</html>`,
  };
}
