/**
 * Everything that can be wrong with an input or a request, in English. The server answers with
 * the code and this text; the app shows the code's translation.
 */
export const PROBLEMS = {
  required: '{{field}} is missing',
  invalid: '{{field}} is not valid',
  tooLong: '{{field}} is too long: {{limit}} characters at most',
  tooShort: '{{field}} is too short: {{limit}} characters at least',
  tooMany: '{{field}} has too many items: {{limit}} at most',
  tooLarge: '{{field}} must be {{limit}} or less',
  negative: '{{field}} cannot be below 0',
  notPositive: '{{field}} must be greater than 0',
  tooPrecise: '{{field}} can have {{limit}} decimals at most',
  notNumber: '{{field}} must be a number, such as 2.5',
  ambiguousNumber:
    '{{field}} could mean two amounts. Type it without a thousands mark, like 1500 or 1.5',
  notDay: '{{field}} must be a real date between 2000 and 2199',
  notEmail: '{{field}} must look like name@example.com',
  notPhone:
    '{{field}} is not a number that can be called. Check it, or start with + and the country code',
  tooBig: '{{field}} is too big: {{limit}} MB at most',
  tooManyPixels: 'The photo is too big: {{limit}} megapixels at most',
  notImage: 'The file is not a JPEG, PNG or WebP photo',
  wrongCredentials: 'Wrong email or password',
  wrongPassword: 'Wrong password',
  emailTaken: 'This email already has an account',
  signInNeeded: 'Please sign in again',
  codeNotFound: 'Code not found',
  alreadyLinked: 'Already linked',
  codeUsed: 'Code already used',
  notAllowed: 'This account cannot do that',
  notFound: 'That record is not on the server',
  serverRestored: 'The server was restored from a backup. Send back what it lacks, then sync again',
  tooManyTries: 'Too many tries. Wait a few minutes',
  serverFault: 'The server had a problem. Try again',
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export type Problem = { code: ProblemCode; field?: string; limit?: number };

/** A schema's error message. Zod carries only text, so the code and its limit travel as text. */
export const flag = (code: ProblemCode, limit?: number): string =>
  limit === undefined ? code : `${code}:${limit}`;

export const isProblemCode = (code: unknown): code is ProblemCode =>
  typeof code === 'string' && Object.hasOwn(PROBLEMS, code);

/** Reads a message made by `flag`. Zod's own messages count as "not valid". */
export function readFlag(message: string, field: string): Problem {
  const [code, limit] = message.split(':');
  if (!isProblemCode(code)) return { code: 'invalid', field };
  return limit ? { code, field, limit: Number(limit) } : { code, field };
}

export function describeProblem({ code, field = 'The request', limit }: Problem): string {
  return PROBLEMS[code].replace('{{limit}}', String(limit)).replace('{{field}}', () => field);
}

/** A refusal that the person can understand and act on, as opposed to a fault. */
export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(describeProblem(problem));
  }
}

type Issues = { issues: readonly { message: string; path: readonly PropertyKey[] }[] };

/** The first thing wrong with a value that a schema refused. */
export function firstProblem({ issues: [issue] }: Issues): Problem {
  const field = issue?.path.filter((step) => typeof step === 'string').pop();
  return readFlag(issue?.message ?? '', field ?? 'The request');
}
