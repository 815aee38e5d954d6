import { i18n } from './i18n';
import { refusalText } from './problemText';

test.each([
  ['en', { code: 'required', field: 'dueDate' }, 'Due date is missing'],
  ['en', { code: 'tooMany', limit: 5 }, 'This entry has too many items: 5 at most'],
  ['es', { code: 'invalid', field: 'status' }, 'Estado: el dato no es válido'],
  ['es', { code: 'invalid', field: 'seriesId' }, 'Este registro: el dato no es válido'],
] as const)(
  'a refusal names its field as the screens do: %s %j',
  async (language, problem, text) => {
    await i18n.changeLanguage(language);
    expect(refusalText(problem)).toBe(text);
  },
);
