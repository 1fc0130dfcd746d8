import type { Params } from 'nestjs-pino';
import type { SerializedRequest, SerializedResponse } from 'pino';
import type { Config } from '../config/config.js';

/** Logs one JSON line a request. Headers, query strings and bodies can hold secrets: none is logged. */
export function createLoggerOptions(config: Config): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      },
    },
  };
}
