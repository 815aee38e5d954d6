import { z } from 'zod';
import { describeProblem, firstProblem, flag, ProblemError, readFlag } from './problems';
import * as field from './records/fields';

test('a code and its limit survive the trip through a schema', () => {
  expect(readFlag(flag('tooLong', 120), 'name')).toEqual({
    code: 'tooLong',
    field: 'name',
    limit: 120,
  });
  expect(readFlag(flag('tooLarge', 0), 'size')).toEqual({
    code: 'tooLarge',
    field: 'size',
    limit: 0,
  });
  expect(readFlag(flag('required'), 'name')).toEqual({ code: 'required', field: 'name' });
});

test.each(['Invalid input: expected string', 'constructor', ''])(
  'the message %j is just invalid',
  (message) => {
    expect(readFlag(message, 'name')).toEqual({ code: 'invalid', field: 'name' });
  },
);

test('a refusal names the innermost field and the cause', () => {
  const { error } = z
    .object({ plots: z.array(z.object({ hectares: field.hectares })) })
    .safeParse({ plots: [{ hectares: 100_001 }] });
  expect(new ProblemError(firstProblem(error!)).message).toBe('hectares must be 100000 or less');
});

test('a value that is wrong as a whole is called the request', () => {
  expect(describeProblem(firstProblem(z.object({}).safeParse(1).error!))).toBe(
    'The request is not valid',
  );
});

test('a field’s name is never read as a pattern', () => {
  expect(describeProblem({ code: 'required', field: '$& {{limit}}' })).toBe(
    '$& {{limit}} is missing',
  );
});
