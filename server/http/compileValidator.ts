import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { parseRequest } from '../../model/parseRequest';

/** Fastify passes the ApiError that a validator throws to `handleError`. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  data => ({ value: parseRequest(schema, data) });
