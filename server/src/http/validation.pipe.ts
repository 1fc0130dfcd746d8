import {
  type ArgumentMetadata,
  HttpStatus,
  Injectable,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_MESSAGE_LENGTH = 500;

/** Validates each parameter that declares a zod schema, and refuses text that cannot be stored. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ maxErrorMessagesLength: MAX_MESSAGE_LENGTH });
    this.exceptionFactory = (issues): ApiError =>
      createInvalidRequestError(this.formatIssueMessages(issues).join('; '));
  }

  override async transform<T>(value: T, metadata: ArgumentMetadata): Promise<T> {
    const validated = await super.transform(value, metadata);
    if (metadata.schema && hasUnstorableText(validated)) {
      throw createInvalidRequestError('text must not contain U+0000 or an unpaired surrogate');
    }
    return validated;
  }
}

function createInvalidRequestError(message: string): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, 'invalid_request', message);
}

/** PostgreSQL refuses U+0000 in `text`, and unpaired surrogates in `jsonb`. */
function hasUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed();
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return false;
  return Object.values(value).some(hasUnstorableText);
}
