import { readdirSync } from 'node:fs';
import { en } from '@/locales/en';
import { ownerScreens } from './ownerScreens';

test('the audits leave out no route that an owner can reach', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => /^\((auth|owner|shared)\).*(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|\.tsx$/g, '')}`);
  expect(new Set(ownerScreens(en).map(({ route }) => route))).toEqual(new Set(routes));
});
