import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { MEGABYTE } from '@/core/limits';
import {
  describeProblem,
  firstProblem,
  ProblemError,
  type Problem,
  type ProblemCode,
} from '@/core/problems';

/** A code that is not listed is about the input, and gives 400. */
const STATUSES: Partial<Record<ProblemCode, number>> = {
  wrongCredentials: 401,
  signInNeeded: 401,
  wrongPassword: 403,
  notAllowed: 403,
  codeNotFound: 404,
  notFound: 404,
  emailTaken: 409,
  alreadyLinked: 409,
  codeUsed: 409,
  serverRestored: 409,
  tooBig: 413,
  tooManyPixels: 413,
  tooManyTries: 429,
  serverFault: 500,
};

export const statusOf = ({ code }: Problem): number => STATUSES[code] ?? 400;

function problemOf(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ message = '', instancePath }) => ({
      message,
      path: instancePath.split('/').filter((step) => /\D/.test(step)),
    }));
    return firstProblem({ issues });
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return { code: 'tooBig', limit: request.routeOptions.bodyLimit / MEGABYTE };
  return { code: statusCode < 500 ? 'invalid' : 'serverFault' };
}

/** Answers every failure as `{ message, code, field?, limit? }`. */
export function sendFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = problemOf(error, request);
  if (problem.code === 'serverFault')
    request.log.error({ req: request, err: error }, 'Request failed');
  reply.code(statusOf(problem)).send({ message: describeProblem(problem), ...problem });
}
