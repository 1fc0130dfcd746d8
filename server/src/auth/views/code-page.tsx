import { Clock } from 'lucide-preact';
import type { VNode } from 'preact';
import { usePage } from '../../pages/page-context.js';
import { Field, Form } from '../../pages/views/form.js';
import { PanelPage } from '../../pages/views/panel-page.js';
import type { SignInAttempt } from '../auth.tables.js';
import type { VerifyCodeError } from '../email-code.service.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../sign-in-rules.js';
import { getSignInPath } from './email-page.js';

interface CodePageProps {
  attempt: SignInAttempt;
  error?: VerifyCodeError;
}

export function CodePage({ attempt, error }: CodePageProps): VNode {
  const { language, messages } = usePage();
  const { code } = messages;
  const signInPath = getSignInPath(attempt.request);
  return (
    <PanelPage
      heading={code.heading}
      introduction={
        <>
          {code.sentTo(CODE_LENGTH)} <strong>{attempt.email}</strong>.
        </>
      }
    >
      <Form action={`/auth/code/${attempt.id}?lang=${language}`}>
        <Field
          label={code.label}
          error={error && code.errors[error]}
          name="code"
          type="text"
          inputmode="numeric"
          autocomplete="one-time-code"
          enterkeyhint="go"
          autofocus
        />
        <button class="button primary">{code.submit}</button>
      </Form>
      <div class="panel-actions">
        <Form action={signInPath}>
          <input type="hidden" name="email" value={attempt.email} />
          <button class="button quiet">{code.resend}</button>
        </Form>
        <a class="button quiet" href={signInPath}>
          {code.changeEmail}
        </a>
      </div>
      <p class="note">
        <Clock size={18} />
        {code.note(CODE_LIFETIME_MINUTES)}
      </p>
    </PanelPage>
  );
}
