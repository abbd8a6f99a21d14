import {createCodeBlock, createParagraph} from '../../mail/blocks';
import {renderMail} from '../../mail/layout';
import type {MailMessage} from '../../mail/mailer';

export function renderResetMail(
  email: string,
  code: string,
  lifetimeMinutes: number,
): MailMessage {
  return renderMail({
    to: email,
    subject: 'Your Voltagora password reset code',
    heading: 'Reset your password',
    blocks: [
      createParagraph(
        'Enter this code in the Voltagora app to choose a new password.',
      ),
      createCodeBlock(code),
      createParagraph(
        `It works once and expires in ${lifetimeMinutes} minutes. If you asked for more than one code, use the newest.`,
      ),
    ],
    footer:
      'If you did not ask for a code, you can ignore this e-mail. Your password has not changed.',
  });
}
