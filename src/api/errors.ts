/** The API answered with an error status. `code` is the machine-readable code of its body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`API request failed with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** No answer came: the request timed out, was cancelled, or the connection failed. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
