import { HttpStatus } from '@nestjs/common';
import type { VNode } from 'preact';
import { usePage } from '../page-context.js';
import { PanelPage } from './panel-page.js';

function getErrorKind(status: HttpStatus): 'unavailable' | 'notFound' | 'expired' {
  if (status >= 500 || status === HttpStatus.TOO_MANY_REQUESTS) return 'unavailable';
  return status === HttpStatus.NOT_FOUND ? 'notFound' : 'expired';
}

export function ErrorPage({ status, isSignIn }: { status: HttpStatus; isSignIn: boolean }): VNode {
  const { errors } = usePage().messages;
  const { heading, signInAdvice, webAdvice } = errors[getErrorKind(status)];
  return (
    <PanelPage heading={heading} introduction={isSignIn ? signInAdvice : webAdvice}>
      <a class={isSignIn ? 'button' : 'button primary'} href="/web">
        {errors.openCollection}
      </a>
    </PanelPage>
  );
}
