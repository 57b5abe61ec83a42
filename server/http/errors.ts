import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { problemFor, type Problem, type ProblemCode } from '../../src/lib/contract/problems';
import { tryAgainIn } from '../../src/lib/domain/wait';
import { isOutage } from '../db/outage';
import { Refusal } from '../refusal';
import { Throttled } from './rate-limit';

const CODES_BY_STATUS: Record<number, ProblemCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toProblem(error: FastifyError | Refusal, request: FastifyRequest): Problem {
  if (error instanceof Throttled) {
    const problem = problemFor(error.code);
    return { ...problem, detail: `${problem.title} ${tryAgainIn(error.retryAfterSeconds)}` };
  }
  if (error instanceof Refusal) return problemFor(error.code, error.issues);
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message = 'Not valid.' }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body'),
      message,
    }));
    return problemFor('invalid_input', issues);
  }
  // A phone that lost its signal half way through the body.
  if (request.raw.destroyed && !request.raw.complete) return problemFor('bad_request');
  if (isOutage(error)) return problemFor('unavailable');
  // Only Fastify's own statuses are about the request. An adapter's error may carry its peer's.
  const status = String(error.code).startsWith('FST_') ? (error.statusCode ?? 500) : 500;
  return problemFor(status >= 500 ? 'internal' : (CODES_BY_STATUS[status] ?? 'bad_request'));
}

/** Answers every failure with a problem document. What caused a 5xx goes to the log alone. */
export function replyWithProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = toProblem(error, request);
  if (problem.status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error }, 'A request failed');
  }
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (error instanceof Throttled) reply.header('retry-after', error.retryAfterSeconds);
  void reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
