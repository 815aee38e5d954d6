import { capitalizeSentences, capitalize, fold } from './text';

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

test.each([
  ['rust on 2.5 ha. él vio broca! the pump leaks', 'Rust on 2.5 ha. Él vio broca! The pump leaks'],
  ['pH is low. pH 4.5 by the road', 'pH is low. pH 4.5 by the road'],
  ['signs of P. infestans. 3 plants', 'Signs of P. infestans. 3 plants'],
])('the sentences of "%s" get their capitals', (text, shown) => {
  expect(capitalizeSentences(text)).toBe(shown);
});
