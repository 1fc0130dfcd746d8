import { KeyRound } from 'lucide-preact';
import type { VNode } from 'preact';
import { usePage } from '../../pages/page-context.js';
import { Field, Form } from '../../pages/views/form.js';
import { PanelPage } from '../../pages/views/panel-page.js';
import type { SignInRequest } from '../auth.dto.js';
import type { SendCodeError } from '../email-code.service.js';
import { getSignInPath } from '../sign-in-paths.js';

interface EmailPageProps {
  request: SignInRequest;
  email?: string;
  error?: SendCodeError | 'invalid_email';
}

export function EmailPage({ request, email, error }: EmailPageProps): VNode {
  const { signIn } = usePage().messages;
  return (
    <PanelPage
      title={signIn.title}
      heading={signIn.heading}
      introduction={request.redirect_uri ? signIn.appIntroduction : signIn.webIntroduction}
    >
      <Form action={getSignInPath(request)}>
        <Field
          label={signIn.emailLabel}
          error={error && signIn.errors[error]}
          name="email"
          type="email"
          value={email}
          placeholder={signIn.emailPlaceholder}
          autocomplete="email"
          autocapitalize="none"
          enterkeyhint="send"
        />
        <button class="button primary">{signIn.submit}</button>
      </Form>
      <p class="note">
        <KeyRound size={18} />
        {signIn.note}
      </p>
    </PanelPage>
  );
}
