import { isAxiosError } from 'axios';
import { describeProblem, isProblemCode, type Problem } from '@/core/problems';

type Kind =
  /** The server understood, and said no. */
  | 'refused'
  | 'sessionEnded'
  | 'serverFault'
  /** No connection, a timeout, or an answer from something else, such as a hotel's login page. */
  | 'unreachable';

/** How every failed call ends. It holds nothing that was sent. */
export class ApiError extends Error {
  constructor(
    readonly kind: Kind,
    /** The server's reason. Null when it was not reached. */
    readonly problem: Problem | null = null,
    readonly status = 0,
  ) {
    super(problem ? describeProblem(problem) : 'The server cannot be reached');
  }
}

/** Whether sending the same thing again would get the same answer. */
export const isRefusal = (status: number): boolean =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** A newer server may give a reason that this app does not know. */
export function readProblem(sent: Partial<Problem> | undefined): Problem {
  const { code, field, limit } = sent ?? {};
  return { code: isProblemCode(code) ? code : 'invalid', field, limit };
}

export function toApiError(error: unknown): ApiError {
  const { status = 0, data } = (isAxiosError(error) && error.response) || {};
  const isOurs = typeof data?.code === 'string' && typeof data.message === 'string';
  if (!isOurs) return new ApiError('unreachable', null, status);
  if (data.code === 'signInNeeded') return new ApiError('sessionEnded', readProblem(data), status);
  return new ApiError(status >= 500 ? 'serverFault' : 'refused', readProblem(data), status);
}
