import { Clock } from 'lucide-preact';
import type { VNode } from 'preact';
import { usePage } from '../../pages/page-context.js';
import { Field, Form } from '../../pages/views/form.js';
import { PanelPage } from '../../pages/views/panel-page.js';
import type { SignInAttempt } from '../auth.tables.js';
import type { VerifyCodeError } from '../email-code.service.js';
import { getCodePath, getSignInPath } from '../sign-in-paths.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../sign-in-rules.js';

interface CodePageProps {
  attempt: SignInAttempt;
  isResent?: boolean;
  error?: VerifyCodeError;
}

export function CodePage({ attempt, isResent, error }: CodePageProps): VNode {
  const { code } = usePage().messages;
  const signInPath = getSignInPath(attempt.request);
  return (
    <PanelPage
      heading={code.heading}
      introduction={
        <>
          {isResent ? code.resentTo : code.sentTo(CODE_LENGTH)} <strong>{attempt.email}</strong>.
        </>
      }
    >
      <Form action={getCodePath(attempt.id, attempt.request)}>
        <Field
          label={code.label}
          error={error && code.errors[error]}
          name="code"
          type="text"
          placeholder={'·'.repeat(CODE_LENGTH)}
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
          <button class="button quiet" name="resend" value="true">
            {code.resend}
          </button>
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
