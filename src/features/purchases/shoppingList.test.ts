import { shoppingList, wantedNow } from './shoppingList';

const TODAY = '2027-03-02';
let made = 0;
const item = (quantity, unit, product, more = {}) => ({
  id: `item${++made}`,
  farmId: 'farm',
  visitId: `visit${made}`,
  day: TODAY,
  boughtAt: null,
  quantity,
  unit,
  product,
  ...more,
});
const listOf = (...items) =>
  shoppingList(items, TODAY).map(({ quantity, unit, product }) => `${quantity} ${unit} ${product}`);

test('the same product and unit add up, whatever their case, accents and farm', () => {
  expect(
    listOf(
      item(2, 'kg', 'Fósforo'),
      item(1, 'bag', 'urea'),
      item(0.5, 'kg', ' fosforo', { farmId: 'other' }),
    ),
  ).toEqual(['2.5 kg Fósforo', '1 bag urea']);
});

test('a sum carries no rounding error', () => {
  expect(listOf(...[0.7, 0.2, 0.1].map((part) => item(part, 'liter', 'oil')))).toEqual([
    '1 liter oil',
  ]);
});

test.each([
  ['different units', item(2, 'kg', 'urea'), item(2, 'bag', 'urea')],
  ['two rates', item(2, 'liter/ha', 'oil'), item(2, 'liter/ha', 'oil')],
  ['a rate and an amount', item(2, 'liter/acre', 'oil'), item(2, 'liter', 'oil')],
  ['old advice and new', item(2, 'kg', 'urea'), item(2, 'kg', 'urea', { day: '2026-06-01' })],
  [
    'bought and not',
    item(2, 'kg', 'urea'),
    item(2, 'kg', 'urea', { boughtAt: '2027-03-02T10:00:00.000Z' }),
  ],
])('%s never add up', (_, first, second) => {
  expect(shoppingList([first, second], TODAY).map(({ parts }) => parts)).toEqual([
    [first],
    [second],
  ]);
});

test('advice is wanted on its 60th day, and no longer on its 61st', () => {
  const items = [
    item(1, 'kg', 'lime', { day: '2027-01-01' }),
    item(1, 'kg', 'urea', { day: '2026-12-31' }),
  ];
  expect(wantedNow(shoppingList(items, TODAY)).map(({ product }) => product)).toEqual(['lime']);
});
