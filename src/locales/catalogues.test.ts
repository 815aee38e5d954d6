import { readdirSync, readFileSync } from 'node:fs';
import { en } from './en';
import { es } from './es';

const flatten = (node: object, prefix = ''): [string, string][] =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const placeholders = (catalogue: object) =>
  Object.fromEntries(
    flatten(catalogue).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );

test('both languages have the same keys and placeholders', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('every key is used', () => {
  const source = ['app', 'src']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => `${root}/${name}`))
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|locales\/e[ns]\//.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  // A key built from a template, such as `auth.${role}`, may stand for any key of that shape.
  const templates = [...source.matchAll(/`([a-z]+\.[\w.]*\$\{[^`]+)`/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+').replace(/[^\w.\\+]/g, '')}$`),
  );
  // A component may also be handed a group within an area, such as 'review.discard'.
  const isNamed = (key: string) =>
    [key, key.replace(/^(\w+\.\w+)\.\w+$/, '$1')].some((name) => source.includes(`'${name}'`));
  const unused = flatten(en)
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !isNamed(key) && !templates.some((shape) => shape.test(key)));
  expect(unused).toEqual([]);
});
