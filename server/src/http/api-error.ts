import { HttpException, type HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

export const errorBodySchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal that clients tell apart by its snake_case `code`. */
export class ApiError extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super(message, status);
  }
}

/** Documents an error reply of a route. `description` lists its codes. */
export function ApiErrorResponse(
  status: HttpStatus,
  description: string,
): MethodDecorator & ClassDecorator {
  return ApiResponse({ status, description, standardSchema: errorBodySchema });
}
