import { readAs } from './draft';
import { sortDictation } from './sort';

const visitDate = '2027-01-06';
/** Each row as its words, followed by its doubts. */
const lines = (rows) =>
  rows.map((row) => [row.text ?? row.product ?? row.title, ...row.doubts].join(' ?'));
const sort = (language, transcript) => sortDictation({ transcript, visitDate, language }).rows;
const sortsInto = (cases) =>
  test.each(cases)('%s: %j', (language, words, ...expected) => {
    expect(lines(sort(language, words))).toEqual(expected);
  });

describe('"and" after one amount', () =>
  sortsInto([
    ['en', 'buy 3 bags of urea and gloves', 'urea and gloves ?twoProducts'],
    ['es', 'comprar 3 bultos de urea y guantes', 'urea y guantes ?twoProducts'],
    ['en', 'buy 3 bags of urea and 2 kg of lime', 'urea', 'lime'],
    ['en', 'buy two and a half kg of lime', 'lime'],
  ]));

describe("the adviser's own reminder", () =>
  sortsInto([
    ['en', 'remind me to call today and pay Friday', 'call ?remindMe', 'pay ?remindMe'],
    ['en', 'set a reminder for me to call tomorrow', 'call ?remindMe'],
    ['es', 'recuérdame llamar mañana', 'llamar ?remindMe'],
    ['es', 'ponme un recordatorio para llamar mañana', 'llamar ?remindMe'],
    ['en', 'remind him to call me tomorrow', 'call me'],
    ['es', 'recuérdale llamarme mañana', 'llamarme'],
  ]));

describe('a task said again', () =>
  sortsInto([
    ['en', 'remind to dip in 10 days and again in 20 days', 'dip', 'dip again'],
    ['en', 'Remind to dip today. Again on Friday, again Monday', 'dip', 'dip again', 'dip again'],
    ['en', 'remind to dip again today and again on Friday', 'dip again', 'dip again'],
    ['es', 'recordar podar hoy y de nuevo en 20 días', 'podar', 'podar de nuevo'],
    ['es', 'recordar podar hoy, otra vez en 20 días', 'podar', 'podar otra vez'],
    ['en', 'remind him again in 20 days', 'again ?bareRepeat'],
    ['es', 'recordar podar hoy y repetir en 20 días', 'podar', 'repetir ?bareRepeat'],
    ['en', 'remind to repeat the dose in 20 days', 'repeat the dose'],
  ]));

describe('words after a pause', () => {
  sortsInto([
    [
      'en',
      'remind to dip cows weekly\nalso the fence is down',
      'dip cows',
      'the fence is down ?defaultDate',
    ],
    ['en', 'Remind to dip weekly. The fence is down.', 'dip', 'The fence is down ?defaultDate'],
    ['en', 'remind to dip weekly\nalso fix the fence', 'dip', 'fix the fence ?defaultDate'],
    [
      'es',
      'recordar podar hoy\nla cerca del río está caída',
      'podar',
      'la cerca del río está caída ?defaultDate',
    ],
    [
      'en',
      'buy 2 kg lime\nthe field has 20 sick plants',
      'lime',
      'the field has 20 sick plants ?noAmount',
    ],
    [
      'es',
      'comprar 2 kg de cal\nel lote se ve mejor hoy',
      'cal',
      'el lote se ve mejor hoy ?noAmount',
    ],
  ]);

  describe('are marked where they may or may not belong', () =>
    sortsInto([
      ['en', 'buy 2 kg lime\ngloves', 'lime gloves ?twoProducts'],
      ['en', 'buy 2 kg lime the field looks better', 'lime the field looks better ?twoProducts'],
      ['en', 'remind to dip weekly\nfence broken', 'dip fence broken ?twoTasks'],
      ['en', 'remind on Friday to dip\nthe fence is down', 'dip the fence is down ?twoTasks'],
      ['es', 'recordar podar hoy\ncerca rota', 'podar cerca rota ?twoTasks'],
    ]));

  describe('stay unmarked where they go on', () =>
    sortsInto([
      ['en', 'buy 2 kg of\nlime\nfor the maize', 'lime for the maize'],
      ['en', 'buy 2 kg lime\nthe one that is on sale', 'lime the one that is on sale'],
      ['en', 'remind to check\nthe traps weekly\nin the barn', 'check the traps in the barn'],
      ['en', 'remind to check the pump is working today', 'check the pump is working'],
      [
        'es',
        'recordar revisar\nlas trampas hoy\ndel lote norte',
        'revisar las trampas del lote norte',
      ],
    ]));
});

describe('a purchase taken back', () => {
  test.each([
    ['en', 'buy 2 liters of copper scratch that buy 3 kg of cal'],
    ['es', 'comprar 2 litros de cobre no perdón hay que comprar 3 kilos de cal'],
  ])('is replaced: %s', (language, words) => {
    expect(sort(language, words)).toMatchObject([
      { quantity: 3, unit: 'kg', product: 'cal', doubts: [] },
    ]);
  });

  sortsInto([
    ['en', 'buy 2 kg lime sorry buy 3 kg urea', 'lime sorry ?twoProducts', 'urea'],
    [
      'en',
      'buy 2 kg lime scratch that remind to dip today',
      'lime scratch that ?twoProducts',
      'dip',
    ],
  ]);
});

describe('a repeat with an end', () =>
  sortsInto([
    ['en', 'remind to dip every week for 3 weeks', 'dip for 3 weeks ?endlessRepeat'],
    ['en', 'remind to dip weekly until harvest', 'dip until harvest ?endlessRepeat'],
    ['es', 'recordar podar cada semana por un mes', 'podar por un mes ?endlessRepeat'],
    ['en', 'remind to water every week for 2 hours', 'water for 2 hours'],
    ['en', 'remind to dip on Friday for 3 weeks', 'dip for 3 weeks'],
  ]));

describe('a typed list', () =>
  sortsInto([
    [
      'en',
      'Recommend:\n- Strip twice a day\n- Milk them last',
      'Strip twice a day',
      'Milk them last',
    ],
    ['es', 'Recomiendo:\n• Despuntar\n• Ordeñar al final', 'Despuntar', 'Ordeñar al final'],
    ['en', '* mastitis\n* lame cow', 'mastitis', 'lame cow'],
    ['en', 'Buy:\n- 2 buckets\n- gloves', 'buckets', 'gloves ?noAmount'],
    ['en', 'Buy:\n1. 2 kg urea\n2) gloves', 'urea', 'gloves ?noAmount'],
    [
      'en',
      'Remind:\n- buy diesel today\n- check the cow',
      'buy diesel',
      'check the cow ?defaultDate',
    ],
    ['en', 'Recommend lime - not too much', 'lime - not too much'],
    ['en', 'Rust in plot\n2. Mild so far', 'Rust in plot 2. Mild so far'],
  ]));

test.each([
  ['en', 'recommendations', 'remind him to spray copper on Friday', 'spray copper on Friday'],
  ['es', 'recommendations', 'recuérdale que pode el viernes', 'pode el viernes'],
  ['es', 'recommendations', 'recordar de aquí a un mes podar', 'de aquí a un mes podar'],
  ['en', 'recommendations', 'remind him to buy lime', 'buy lime'],
  ['en', 'purchases', 'remind him to buy 2 kg lime', 'lime'],
  ['en', 'recommendations', 'to avoid rot, drain it', 'to avoid rot, drain it'],
])('moved in %s to %s: %s', (language, section, words, expected) => {
  expect(lines(readAs(section, words, { visitDate, language }))).toEqual([expected]);
});

describe('"the first" with no month', () =>
  sortsInto([
    [
      'es',
      'recordar aplicar la segunda dosis 15 días después de la primera.',
      'aplicar la segunda dosis 15 días después de la primera ?defaultDate',
    ],
    [
      'es',
      'recordar vacunar a los 21 días de la primera',
      'vacunar a los 21 días de la primera ?defaultDate',
    ],
    ['es', 'recordar el viernes aplicar la segunda', 'aplicar la segunda'],
    ['en', 'remind to dose 15 days after the first', 'dose 15 days after the first ?defaultDate'],
    ['en', 'remind to dose in a week from the first', 'dose in a week from the first ?defaultDate'],
    ['en', 'remind to spray the second', 'spray ?dateGuess'],
    ['en', 'remind to spray on the second', 'spray'],
    ['en', 'remind to spray 3 days after the first of March', 'spray'],
  ]));

describe('"de hoy en ocho"', () =>
  sortsInto([
    ['es', 'recordar podar de hoy en ocho', 'podar'],
    ['es', 'recordar podar de hoy en ocho días', 'podar ?dateGuess'],
  ]));

describe('a price stays with its product', () =>
  sortsInto([
    [
      'es',
      'comprar 1 litro de propiconazol que vale como 80.000 pesos',
      'propiconazol que vale como 80.000 pesos',
    ],
    [
      'en',
      'buy 2 liters of glyphosate it costs about 40 dollars',
      'glyphosate it costs about 40 dollars',
    ],
    ['en', 'Buy 2 kg lime, it costs $4 a kilo, and 3 traps', 'lime, it costs $4 a kilo', 'traps'],
    ['es', 'comprar 2 palas a 9 mil cada una un galón de yodo', 'palas a 9 mil cada una', 'yodo'],
    ['en', 'buy urea 3 bags about 90 dollars lime 2 bags', 'urea about 90 dollars', 'lime'],
    ['es', 'comprar 3 bultos de sal, cuesta 95 mil y 2 palas', 'sal, cuesta 95 mil', 'palas'],
    ['es', 'comprar 3 sacos de sal vale 2 litros de cobre', 'sal', 'cobre'],
    ['es', 'comprar 50 mil pesos de urea', '50 mil pesos de urea ?noAmount'],
  ]));

describe('something to buy instead', () =>
  sortsInto([
    [
      'es',
      'comprar 5 kilos de oxicloruro o si no hay 2 litros de Score',
      'oxicloruro o si no hay 2 litros de Score ?twoProducts',
    ],
    [
      'es',
      'Comprar 5 kg de cal. Si no hay, 2 kg de yeso y 3 palas',
      'cal. Si no hay, 2 kg de yeso ?twoProducts',
      'palas',
    ],
    [
      'en',
      'buy 5 kg lime or if they are out 2 kg gypsum 3 traps',
      'lime or if they are out 2 kg gypsum ?twoProducts',
      'traps',
    ],
    ['en', 'buy 5 kg lime or maybe 2 kg gypsum', 'lime or maybe 2 kg gypsum ?twoProducts'],
    ['en', 'Buy 5 kg lime. If not, buy 2 kg ash', 'lime. If not, buy 2 kg ash ?twoProducts'],
    ['es', 'comprar 5 kg de cal o si no 2 kg de yeso', 'cal o si no 2 kg de yeso ?twoProducts'],
    ['en', 'buy 5 kg lime or 2 kg gypsum', 'lime or 2 kg gypsum ?twoProducts'],
    ['en', 'buy 5 kg lime or gypsum 3 traps', 'lime or gypsum', 'traps'],
  ]));

test.each([
  [
    'en',
    'Buy half a liter of Coragen, 4 bags of 10-20-20 and 1,500 seedlings. Actually make that 6 bags.',
    ['0.5 liter', '6 bag', '1500 unit'],
  ],
  ['en', 'Buy 4 bags of urea, 90 stakes. Actually make the urea 6 bags', ['6 bag', '90 unit']],
  ['es', 'comprar 2 sacos de urea y 3 palas perdón de urea son 5 sacos', ['5 saco', '3 unit']],
  ['es', 'comprar 4 bultos de urea y 200 colinos perdón 6 bultos', ['6 bulto', '200 unit']],
  ['en', 'buy 4 bags of urea and 2 bags of lime make that 6 bags of urea', ['6 bag', '2 bag']],
  ['en', 'buy 4 bags of urea and 2 bags of lime make that 6 bags', ['4 bag', '6 bag']],
  ['en', 'buy 4 bags of urea and 2 kg of lime make that 6 bags', ['6 bag ?amountRange', '2 kg']],
  ['en', 'buy 4 bags of urea and 2 kg of lime sorry 2 bags', ['4 bag', '2 bag ?amountRange']],
  ['en', 'buy 4 bags of urea buy 90 stakes make that 6 bags', ['4 bag', '6 bag ?amountRange']],
])('a late correction finds its line in %s: %s', (language, words, expected) => {
  const amounts = sort(language, words).map(({ quantity, unit, doubts }) =>
    [`${quantity} ${unit}`, ...doubts].join(' ?'),
  );
  expect(amounts).toEqual(expected);
});

describe('the end of one clause is no lead-in to the next cue', () =>
  sortsInto([
    [
      'en',
      "remind him to call me if they're not better\nremind him to move the herd on Friday",
      "call me if they're not better ?defaultDate",
      'move the herd',
    ],
    [
      'en',
      "remind him to call today if they're not better remind him to dip Friday",
      "call if they're not better",
      'dip',
    ],
    ['en', 'remind him to call today if he can\nremind him to dip Friday', 'call if he can', 'dip'],
    [
      'en',
      'hard to say if it is rust or not\nbuy 2 kg copper',
      'hard to say if it is rust or not',
      'copper',
    ],
    [
      'es',
      'las vacas van mejor\nrecomiendo rotar potreros',
      'las vacas van mejor',
      'rotar potreros',
    ],
    ['es', 'el cultivo está mejor recomiendo podar', 'el cultivo está mejor', 'podar'],
    ['es', 'están mucho mejor compre 2 kg de sal', 'están mucho mejor', 'sal'],
    ['es', 'falta vitamina A\ncomprar 2 frascos de ADE', 'falta vitamina A', 'ADE'],
    [
      'en',
      'recommend removing the lower leaves\nby 2 kg of mancozeb\norder 20 rolls of twine',
      'removing the lower leaves',
      'mancozeb ?heardBy',
      'twine',
    ],
  ]));

describe('a lead-in holds across a pause', () =>
  sortsInto([
    ['en', 'rust you need to\nbuy 2 kg copper', 'rust', 'copper'],
    ['en', "rust you'd better buy 2 kg copper", 'rust', 'copper'],
    ['en', "he didn't\nbuy the urea", "he didn't buy the urea"],
    ['en', 'rust no need\nto buy urea', 'rust', 'no need to buy urea'],
    [
      'en',
      'rust the farmer\nshould buy 2 rolls of plastic\nmulch',
      'rust',
      'plastic mulch ?twoProducts',
    ],
    ['en', 'rust do not\nbuy urea', 'rust', 'do not buy urea'],
    ['es', 'hay roya y mejor\ncompre 2 kg de cobre', 'hay roya', 'cobre'],
  ]));

describe('a pause in plain text', () => {
  describe('ends a sentence when both sides allow it', () =>
    sortsInto([
      [
        'en',
        'I recommend moving the calves to the dry pen\ngive electrolytes twice a day',
        'moving the calves to the dry pen',
        'give electrolytes twice a day',
      ],
      [
        'es',
        'le recomiendo ordeñar de últimas las vacas enfermas\nno vender la leche por 4 días',
        'ordeñar de últimas las vacas enfermas',
        'no vender la leche por 4 días',
      ],
      [
        'en',
        'recommend pruning the shade\nclearing the drains',
        'pruning the shade',
        'clearing the drains',
      ],
      ['es', 'recomiendo encalar\ndrenar el lote', 'encalar', 'drenar el lote'],
      [
        'en',
        "I walked the plot\nthere's rust\nthe soil is hard",
        "I walked the plot. there's rust. the soil is hard",
      ],
      ['es', 'roya en el lote\nbroca en la orilla', 'roya en el lote, broca en la orilla'],
    ]));

  describe('ends nothing in mid-sentence', () =>
    sortsInto([
      ['en', 'recommend apply the\nfungicide\ntwice a week', 'apply the fungicide twice a week'],
      ['en', 'recommend 2 liters of\ncopper\nper hectare', '2 liters of copper per hectare'],
      ['en', 'recommendations do not\nspray at noon', 'do not spray at noon'],
      ['en', "recommendations if it rains\ndon't spray", "if it rains, don't spray"],
      ['es', 'recomendaciones las vacas\ndeben tomar agua', 'las vacas deben tomar agua'],
      ['es', 'recomiendo evitar\nregar de noche', 'evitar regar de noche'],
      [
        'es',
        'las vacas del lote norte\ntienen mastitis',
        'las vacas del lote norte tienen mastitis',
      ],
    ]));

  describe('is marked where it may do either', () =>
    sortsInto([
      ['es', 'recomiendo que pode el lote\nque no riegue', 'pode el lote que no riegue ?twoTasks'],
      [
        'en',
        'recommend spray today, the men\nshould wear masks\nnew gloves',
        'spray today, the men should wear masks new gloves ?twoTasks',
      ],
      [
        'en',
        'recommend clean drinking\nwater for a week',
        'clean drinking water for a week ?twoTasks',
      ],
      ['en', 'recommend more shade\nfresh water', 'more shade fresh water ?twoTasks'],
      [
        'en',
        'recommend spray today\nif it rains\nrepeat it',
        'spray today if it rains repeat it ?twoTasks',
      ],
      ['en', "recommendations don't let the cows\ngo in", "don't let the cows go in ?twoTasks"],
    ]));
});

describe('a purchase with no cue', () => {
  sortsInto([
    [
      'en',
      'the soil is poor\nhe needs to get 3 bags of urea\nthe fence is down',
      'the soil is poor',
      'he needs to get 3 bags of urea ?heardBy',
      'the fence is down',
    ],
    [
      'es',
      'Hay trips. Necesita 2 litros de abamectina.',
      'Hay trips',
      'Necesita 2 litros de abamectina ?heardBy',
    ],
    ['en', 'recommend staking\norder 200 stakes', 'staking', 'order 200 stakes ?heardBy'],
    [
      'en',
      'recommend cutting the weeds\nby 2 kg of lime',
      'cutting the weeds by 2 kg of lime ?heardBy',
    ],
    ['en', 'the cows get 2 kg of meal', 'the cows get 2 kg of meal'],
    [
      'es',
      'unos sí y otros no\ncomprar 2 kg de cal',
      'unos sí y otros',
      'no comprar 2 kg de cal ?heardBy',
    ],
    ['en', 'the crop needs 3 more weeks', 'the crop needs 3 more weeks'],
    ['es', 'no necesita 2 bultos de urea', 'no necesita 2 bultos de urea'],
  ]);

  test('moves to the purchases as its lines', () => {
    const words = 'he needs to get 3 bags of urea 2 liters of Amistar and a new knapsack sprayer';
    const rows = readAs('purchases', words, { visitDate, language: 'en' });
    expect(lines(rows)).toEqual(['urea', 'Amistar', 'new knapsack sprayer']);
  });
});

describe("the adviser's sign-off", () =>
  sortsInto([
    ['en', "remind him to dip Friday\nI'll be back on the 20th", 'dip', "I'll be back ?remindMe"],
    [
      'en',
      "remind him to dip I'll be back on the 20th",
      'dip ?defaultDate',
      "I'll be back ?remindMe",
    ],
    ['es', 'recordar podar el lunes\nvuelvo en 15 días', 'podar', 'vuelvo ?remindMe'],
    ['es', 'recordar podar\nen 15 días vuelvo', 'podar ?defaultDate', 'vuelvo ?remindMe'],
    [
      'es',
      'Recordar podar hoy. La próxima visita es el 3 de febrero.',
      'podar',
      'La próxima visita es ?remindMe',
    ],
    ['en', 'Remind him to dip today. I will call on Friday.', 'dip', 'call ?remindMe'],
    ['en', 'remind her to dip today\nback in a week', 'dip', 'back ?remindMe'],
    ['en', 'remind her to put them back in a week', 'put them back'],
    ['es', 'recordar arreglar el paso el lunes', 'arreglar el paso'],
    ['en', "remind me Friday I'll call", "I'll call ?remindMe"],
    ['en', "buy 2 kg lime I'll be back soon", 'lime', "I'll be back soon ?noAmount"],
    ['es', 'recordar podar hoy antes de la próxima visita', 'podar antes de la próxima visita'],
  ]));

describe('a pack that is itself the product', () =>
  sortsInto([
    ['en', 'Buy 6 pallets and one tarpaulin.', 'pallets', 'tarpaulin'],
    ['en', 'buy 6 buckets, 2 shovels', 'buckets', 'shovels'],
    ['en', 'buy 6 buckets and gloves', 'buckets', 'gloves ?noAmount'],
    ['es', 'comprar 6 sacos y dos palas', 'sacos', 'palas'],
    ['en', 'buy 6 bags, 50 kg of urea', '50 kg of urea'],
  ]));

describe('names and goodbyes around a task', () =>
  sortsInto([
    ['es', 'Recuérdale a la señora Quispe vacunar mañana.', 'vacunar'],
    ['es', 'recordarle a Wilmer que llame mañana', 'llame'],
    ['en', 'Remind the owner Roundup is due tomorrow', 'Roundup is due'],
    ['en', "remind him to dip today\nthat's all thanks", 'dip'],
    ['es', 'recordar podar mañana\neso es todo gracias', 'podar'],
  ]));
