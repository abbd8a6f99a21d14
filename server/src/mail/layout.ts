import escapeHtml from 'escape-html';
import {BRAND_COLORS, BRAND_NAME} from '../brand';
import type {MailBlock} from './blocks';
import type {MailMessage} from './mailer';

const {background, border, primary, surface, textPrimary, textSecondary} =
  BRAND_COLORS;
const FONT_FAMILY =
  "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export interface MailContent extends Pick<MailMessage, 'to' | 'subject'> {
  heading: string;
  blocks: readonly MailBlock[];
  footer: string;
}

// Mail clients drop style sheets and block remote images, hence a table with inline styles.
function renderHtml({subject, heading, blocks, footer}: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${background}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;color:${textPrimary};font:15px/1.5 ${FONT_FAMILY};word-break:break-word">
<tr><td style="padding:18px 24px;border-radius:16px 16px 0 0;background:${primary};color:${surface};font-size:20px;font-weight:900">${BRAND_NAME}</td></tr>
<tr><td style="padding:28px 24px 8px;border:1px solid ${border};border-top:0;border-radius:0 0 16px 16px;background:${surface}">
<h1 style="margin:0 0 8px;font-size:22px;line-height:1.3">${escapeHtml(heading)}</h1>
${blocks.map(block => block.html).join('\n')}
</td></tr>
<tr><td align="center" style="padding:20px 24px;color:${textSecondary};font-size:13px">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

export function renderMail(content: MailContent): MailMessage {
  const {to, subject, heading, blocks, footer} = content;
  return {
    to,
    subject,
    html: renderHtml(content),
    text: [heading, ...blocks.map(block => block.text), footer].join('\n\n'),
  };
}
