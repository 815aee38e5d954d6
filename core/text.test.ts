import { capitalize, fold } from './text';

test.each([
  ['  La   ESPERANZA\n', 'la esperanza'],
  ['Peña Álvarez', 'pena alvarez'],
  ['Pen\u0303a', 'pena'],
  ['El\u00a0Cafetal', 'el cafetal'],
  ['Tom’s Farm', "tom's farm"],
  ['50% _a_', '50% _a_'],
])('%j folds to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('capitalize changes the first letter only', () => {
  expect(['úrea NPK', ''].map(capitalize)).toEqual(['Úrea NPK', '']);
});
