import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { ErrorBody } from './api-error.js';

type Reply = ErrorBody & { status: number };

const MALFORMED_REQUEST: Reply = {
  status: 400,
  code: 'bad_request',
  message: 'The request is not valid HTTP',
};
const REPLY_BY_ERROR_CODE: Record<string, Reply> = {
  ERR_HTTP_REQUEST_TIMEOUT: {
    status: 408,
    code: 'request_timeout',
    message: 'The request was not received in time',
  },
  HPE_HEADER_OVERFLOW: {
    status: 431,
    code: 'headers_too_large',
    message: 'The URL and headers exceed 16 kB',
  },
};

/** Gives the usual error body to the requests that Node refuses before Express sees them. */
export function replyToClientError(error: NodeJS.ErrnoException, socket: Duplex): void {
  if (socket.writable) {
    const { status, ...body } = REPLY_BY_ERROR_CODE[error.code ?? ''] ?? MALFORMED_REQUEST;
    const json = JSON.stringify(body);
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${json.length}\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}
