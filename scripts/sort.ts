// Sorts dictations from standard input: one JSON object a line in, one result a line out.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { sortDictation } from '@/core/dictation/sort';
import { LANGUAGES } from '@/core/languages';
import { LIMITS } from '@/core/limits';
import { describeProblem, firstProblem } from '@/core/problems';
import * as field from '@/core/records/fields';

const dictation = z.object({
  transcript: field.text(LIMITS.transcript),
  visitDate: field.day,
  language: z.enum(LANGUAGES).default('en'),
});

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function answer(line: string, number: number): object {
  const input = dictation.safeParse(parseJson(line));
  if (input.success) return sortDictation(input.data);
  process.exitCode = 1;
  const isObject = input.error.issues[0]?.path.length;
  const cause = isObject ? describeProblem(firstProblem(input.error)) : 'not a JSON object';
  return { error: `Line ${number}: ${cause}` };
}

let lineNumber = 0;
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (text) => {
  lineNumber += 1;
  // Trimming also takes off a byte order mark.
  const line = text.trim();
  if (line) console.log(JSON.stringify(answer(line, lineNumber)));
});
