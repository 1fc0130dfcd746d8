import { renderToString } from 'preact-render-to-string';
import { EMAIL_COLORS, EMAIL_FONTS, EmailLayout, LOGO_ATTACHMENT } from '../mail/email-layout.js';
import type { MailContent } from '../mail/mail.service.js';
import type { Language } from '../pages/language.js';
import { MESSAGES } from '../pages/messages/messages.js';
import { CODE_LIFETIME_MINUTES } from './sign-in-rules.js';

const styles = {
  heading: { margin: '0 0 8px', font: `600 22px/28px ${EMAIL_FONTS.display}` },
  instruction: { margin: 0, color: EMAIL_COLORS.secondaryText },
  code: {
    margin: '24px 0',
    padding: '20px 0 20px 10px',
    borderRadius: 12,
    background: EMAIL_COLORS.elevated,
    color: EMAIL_COLORS.accentText,
    font: `600 34px/40px ${EMAIL_FONTS.mono}`,
    letterSpacing: 10,
    textAlign: 'center',
  },
  warning: { margin: 0, color: EMAIL_COLORS.secondaryText, fontSize: 13, lineHeight: '18px' },
};

export function createSignInEmail(
  code: string,
  language: Language,
  publicUrl?: string,
): MailContent {
  const { email } = MESSAGES[language];
  const instruction = email.instruction(CODE_LIFETIME_MINUTES);
  const html = renderToString(
    <EmailLayout
      language={language}
      title={email.heading}
      footer={email.tagline}
      publicUrl={publicUrl}
    >
      <h1 style={styles.heading}>{email.heading}</h1>
      <p style={styles.instruction}>{instruction}</p>
      <p style={styles.code}>{code}</p>
      <p style={styles.warning}>{email.warning}</p>
    </EmailLayout>,
  );
  return {
    subject: email.subject(code),
    text: [email.heading, code, instruction, email.warning].join('\n\n'),
    html: `<!doctype html>${html}`,
    attachments: [LOGO_ATTACHMENT],
  };
}
