import type { SignInRequest } from './auth.dto.js';

export function getSignInPath(request: SignInRequest): string {
  return `/auth/sign-in?${new URLSearchParams(request)}`;
}

/** The query gives the page its language, and lets an error page restart the same sign-in. */
export function getCodePath(attemptId: string, request: SignInRequest, isResent = false): string {
  const query = new URLSearchParams(request);
  if (isResent) query.set('resent', 'true');
  return `/auth/code/${attemptId}?${query}`;
}
