import { ApiError } from '../../api/errors';

export function getAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** The code tells the API's own answer from a 401 of a proxy or a captive portal. */
export function isTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code === 'unauthorized';
}
