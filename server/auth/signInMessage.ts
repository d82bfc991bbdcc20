import { SIGN_IN_CODE_LIFETIME_MIN } from '../../model/auth';
import { DARK_COLORS } from '../../theme/colors';
import type { MailMessage } from './Mailer';

const INSTRUCTION = `Enter it in Instep within ${SIGN_IN_CODE_LIFETIME_MIN} minutes. It works once.`;
const FOOTNOTE =
  "If you didn't ask for this code, ignore this email. Nobody can sign in without it.";

export function createSignInMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Instep code`,
    text: `Your Instep sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderHtml(code),
  };
}

/** Mail clients support only tables and inline styles reliably. */
function renderHtml(code: string): string {
  const {
    accent,
    accentSurface,
    background,
    highlight,
    surface,
    textPrimary,
    textSecondary,
  } = DARK_COLORS;
  return `<!doctype html>
<html lang="en">
<head>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>Your Instep code</title>
</head>
<body style="margin:0;background:${background}">
  <table role="presentation" width="100%" style="background:${background};font-family:Barlow,Helvetica,Arial,sans-serif">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" style="max-width:420px;background:${surface};border-radius:12px">
        <tr><td style="padding:24px;color:${textPrimary}">
          <p style="margin:0;font-size:22px;font-weight:600;color:${accent}">Instep<span style="color:${highlight}">.</span></p>
          <h1 style="margin:24px 0 16px;font-size:26px;font-weight:600">Your sign-in code</h1>
          <p style="margin:0;padding:16px;background:${accentSurface};border-radius:8px;color:${accent};font-size:40px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
          <p style="margin:16px 0;font-size:17px;line-height:24px">${INSTRUCTION}</p>
          <p style="margin:0;font-size:15px;line-height:20px;color:${textSecondary}">${FOOTNOTE}</p>
        </td></tr>
      </table>
      <p style="margin:16px 0 0;font-size:15px;color:${textSecondary}">Music that keeps your tempo</p>
    </td></tr>
  </table>
</body>
</html>`;
}
