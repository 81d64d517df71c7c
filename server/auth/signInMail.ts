import {SIGN_IN_CODE_LIFETIME_MIN} from '@roostline/core/api/auth';
import type {MailMessage} from '../mail/mailer';

const VALIDITY = `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`;
const FOOTNOTE =
  'If you did not ask for it, ignore this e-mail. Nobody can sign in without the code.';

/** Uses tables and inline styles, which every mail client renders. */
export function composeSignInMail(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Roostline code`,
    text: `Your Roostline sign-in code is ${code}\n\n${VALIDITY}\n\n${FOOTNOTE}\n`,
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Your Roostline code</title></head>
<body style="margin:0;padding:24px 12px;background:#EEF0F8;font-family:Poppins,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" style="max-width:440px;background:rgb(8,16,65);border-radius:15px;color:#FFFFFF;text-align:center">
<tr><td style="padding:32px 24px 0;font-size:26px;font-weight:700">Roost<span style="color:#FED428">line</span></td></tr>
<tr><td style="padding:16px 24px;font-size:16px">Enter this code in the app to sign in.</td></tr>
<tr><td style="padding:0 24px"><div style="padding:16px 0;background:#FED428;border-radius:15px;color:rgb(17,24,39);font-size:34px;font-weight:700;letter-spacing:8px">${code}</div></td></tr>
<tr><td style="padding:16px 24px 0;font-size:14px">${VALIDITY}</td></tr>
<tr><td style="padding:16px 24px 32px;color:#A0A3BD;font-size:12px;line-height:18px">${FOOTNOTE}</td></tr>
</table>
</body>
</html>`,
  };
}
