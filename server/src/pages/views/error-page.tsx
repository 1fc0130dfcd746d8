import { HttpStatus } from '@nestjs/common';
import type { VNode } from 'preact';
import { usePage } from '../page-context.js';
import { PanelPage } from './panel-page.js';

function isTemporary(status: HttpStatus): boolean {
  return status >= 500 || status === HttpStatus.TOO_MANY_REQUESTS;
}

interface SignInErrorPageProps {
  status: HttpStatus;
  restartPath: string | null;
}

export function SignInErrorPage({ status, restartPath }: SignInErrorPageProps): VNode {
  const { errors } = usePage().messages;
  const permanentError = restartPath ? errors.expired : errors.invalidLink;
  const { heading, advice } = isTemporary(status) ? errors.unavailable : permanentError;
  return (
    <PanelPage heading={heading} introduction={advice}>
      {restartPath && (
        <a class="button primary" href={restartPath}>
          {errors.restart}
        </a>
      )}
    </PanelPage>
  );
}

export function WebErrorPage({ status }: { status: HttpStatus }): VNode {
  const { errors } = usePage().messages;
  const permanentError = status === HttpStatus.FORBIDDEN ? errors.expired : errors.notFound;
  const { heading, advice } = isTemporary(status) ? errors.unavailable : permanentError;
  return (
    <PanelPage heading={heading} introduction={advice}>
      <a class="button primary" href="/web">
        {errors.openCollection}
      </a>
    </PanelPage>
  );
}
