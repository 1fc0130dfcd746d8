import { raw, type Request, type RequestHandler } from 'express';

/** Reads a body of any content type as bytes. Mount it before the JSON parser. */
export function createRawBodyParser(maxByteCount: number): RequestHandler {
  return raw({ type: () => true, limit: maxByteCount });
}

export function getRawBody(request: Request): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}
