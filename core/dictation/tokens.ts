import type { Language } from '@/core/languages';
import { fold } from '@/core/text';
import { sensesOfFigure } from './figures';
import { kindOf, UNKNOWN, type Kind } from './kinds';
import { lexiconOf, type Lexicon, type Sense, type Term } from './lexicon';
import type { Span } from './rows';
import { VOCABULARIES } from './vocabulary';
import type { Vocabulary } from './vocabulary/terms';

/** What parts a token from the one before: nothing ("5kg") or a hyphen, up to a sentence's end. */
export type Gap = 'glued' | 'space' | 'pause' | 'comma' | 'stop';

/** A word, a figure or a sign. Punctuation is no token, but the gap before the next one. */
export type Token = Span & {
  /** As said, with any brackets or quotes around it. */
  text: string;
  /** The spaces and punctuation before it. */
  spacing: string;
  gap: Gap;
  /** It opens an item of a typed list. */
  isBulleted: boolean;
  /** As it is looked up. */
  word: string;
  vocabulary: Vocabulary;
  senses: Sense[];
  kind: Kind;
};

const FIGURE = String.raw`\d+(?:[.,:/–-]\d+)*|\B\.\d+|[½⅓⅔¼¾]`;
const SIGNS = '/%&#$@×~°ºª+';
const LETTER = String.raw`[^\s\0\d.,;:!?¿¡…()[\]"“”«»*•–—½⅓⅔¼¾${SIGNS}-]`;
/** Most words are already as they are looked up. */
const PLAIN = `[a-z]+(?!${LETTER})`;
const TOKEN = new RegExp(
  `[(["“«¿]?(?:(${PLAIN})|(${FIGURE})|(${LETTER}+|[${SIGNS}]))[)\\]"”»?]{0,3}`,
  'g',
);
const BULLET = /\n[ \t]*[*•–—-]|•/;
const NUMBERED_LIST = /^ *1[.)] .*[\r\n]+ *2[.)] /m;
const ITEM_NUMBER = /^ *\d{1,2}[.)](?= )/gm;
const UNLISTED: Lexicon = { senses: [], kind: UNKNOWN, next: null };

export function is(token: Token | undefined, term: Term): boolean {
  if (token) for (const sense of token.kind.senses) if (sense.term === term) return true;
  return false;
}

/** Whether the word is spelled like one of these, be it in the vocabulary or not. */
export const hasForm = (token: Token | undefined, form: 'plural' | 'advisedVerb'): boolean =>
  !!token?.vocabulary[form].test(token.word);

export const isVerb = (token: Token | undefined): boolean =>
  is(token, 'verb') || is(token, 'verbOrNoun');

/** Whether punctuation, or the end of the words, comes at this token. */
export const isApart = (token: Token | undefined): boolean =>
  !token || token.gap === 'comma' || token.gap === 'stop';

/** The tokens' words as they were said, on one line. */
export function textOf(tokens: Token[]): string {
  return tokens.reduce((text, token) => (text ? text + token.spacing : '') + token.text, '');
}

export const spanOf = (tokens: Token[]): Span => ({
  start: tokens[0]?.start ?? 0,
  end: tokens.at(-1)?.end ?? 0,
});

function keyOf(word: string, { lookalikes }: Vocabulary): string {
  const lower = word.toLowerCase();
  if (/^[a-z]+$/.test(lower)) return lower;
  const marked = lower.normalize().replace(/[’‘]/g, "'");
  return lookalikes.includes(marked) ? marked : fold(marked).replaceAll("'", '');
}

function gapOf(between: string, previous: Token | undefined, text: string): Gap {
  if (!previous || previous.text[previous.text.length - 1] === '?') return 'stop';
  if (between === ' ') return 'space';
  if (between === ', ') return 'comma';
  if (between === '' || between === '-') return 'glued';
  // "Jan. 5" and "2 lb. of salt" go on; "2 lb. Spray early" does not.
  const goesOn =
    is(previous, 'abbreviation') && (text === text.toLowerCase() || !between.includes(' '));
  if (/[!?;]/.test(between) || (/(^|[^.])\.($|[^.])/.test(between) && !goesOn)) return 'stop';
  if (/[,:…*•–—-]|\.\./.test(between)) return 'comma';
  return between.includes('\n') ? 'pause' : 'space';
}

/** The longest phrase that starts with the word at `at`, whose own entry is given. */
function longestPhrase(entry: Lexicon, tokens: Token[], at: number): Lexicon {
  const next = entry.next && at + 1 < tokens.length && tokens[at + 1];
  const longer = next && next.gap !== 'stop' && entry.next?.get(next.word);
  return longer ? longestPhrase(longer, tokens, at + 1) : entry;
}

/** Gives each word the senses of the longest phrase that starts at it, and of all shorter ones. */
function lookUpPhrases(tokens: Token[], entries: Lexicon[]): void {
  tokens.forEach((token, at) => {
    const entry = entries[at] ?? UNLISTED;
    const { senses, kind } = longestPhrase(entry, tokens, at);
    if (senses.length === entry.senses.length) return;
    // A figure that opens a phrase ("3 in 1") is still a number.
    const isFigure = is(token, 'digits');
    token.senses = isFigure ? [...senses, ...token.senses] : senses;
    token.kind = isFigure ? kindOf(token.senses) : kind;
  });
}

/** The numbers of a typed list are no amounts. Each becomes a bullet of the same length. */
const withBullets = (text: string): string =>
  NUMBERED_LIST.test(text) ? text.replace(ITEM_NUMBER, ({ length }) => '-'.padEnd(length)) : text;

/** Cuts a transcript into tokens, leaves out its ums and ahs, and looks the rest up. */
export function tokenize(said: string, language: Language): Token[] {
  const transcript = withBullets(said);
  const vocabulary = VOCABULARIES[language];
  const lexicon = lexiconOf(language);
  const tokens: Token[] = [];
  const entries: Lexicon[] = [];
  let previous: Token | undefined;
  let end = 0;
  let skippedSpacing = '';

  for (let match; (match = TOKEN.exec(transcript));) {
    const { 0: text, 1: plain, 2: figure, 3: letters = '', index: start } = match;
    const word = plain ?? figure ?? keyOf(letters, vocabulary);
    const between = skippedSpacing || transcript.slice(end, start);
    const entry = lexicon.next?.get(word) ?? UNLISTED;
    const senses = figure ? sensesOfFigure(figure, vocabulary) : entry.senses;
    end = start + text.length;
    const token: Token = {
      start,
      end,
      text,
      spacing: between === ' ' ? between : between.replace(/[\s\0]+/g, ' '),
      gap: gapOf(between, previous, text),
      isBulleted: between !== ' ' && BULLET.test(between),
      word,
      vocabulary,
      senses,
      kind: figure ? kindOf(senses) : entry.kind,
    };
    // In capitals it is a name: "EM", "ER".
    const isHesitation =
      is(token, 'hesitation') && token.gap !== 'glued' && text !== text.toUpperCase();
    skippedSpacing = isHesitation && between.trim() ? between : '';
    if (isHesitation) continue;
    tokens.push(token);
    entries.push(entry);
    previous = token;
  }
  lookUpPhrases(tokens, entries);
  return tokens;
}
