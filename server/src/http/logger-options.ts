import type { Params } from 'nestjs-pino';
import type { SerializedRequest, SerializedResponse } from 'pino';
import type { Config } from '../config/config.js';

/** The id of a sign-in attempt opens a page that shows its email address. */
function getLoggedPath(url: string): string {
  return url.replace(/\?.*/, '').replace(/^\/auth\/code\/.*/i, '/auth/code/:id');
}

/** Logs one JSON line a request. Headers, query strings and bodies can hold secrets: none is logged. */
export function createLoggerOptions(config: Config): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: getLoggedPath(url) }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      },
    },
  };
}
