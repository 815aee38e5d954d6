import type { Language } from '@/core/languages';
import { fold } from '@/core/text';
import { sensesOfFigure } from './figures';
import { kindOf, type Kind } from './kinds';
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
  /** As it is looked up. */
  word: string;
  isPlural: boolean;
  senses: Sense[];
  kind: Kind;
};

const FIGURE = String.raw`\d+(?:[.,:/–-]\d+)*|\B\.\d+|[½⅓⅔¼¾]`;
const SIGNS = '/%&#$@×~°ºª+';
const WORD = String.raw`[^\s\0\d.,;:!?¿¡…()[\]"“”«»*•–—½⅓⅔¼¾${SIGNS}-]+`;
const TOKEN = new RegExp(`[(["“«¿]?(?:(${FIGURE})|(${WORD}|[${SIGNS}]))[)\\]"”»?]{0,3}`, 'g');
const NO_SENSES: Sense[] = [];
const PLAIN = /^[a-z]+$/;

export const is = (token: Token | undefined, term: Term): boolean =>
  token !== undefined && token.kind.terms.has(term);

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
  if (PLAIN.test(lower)) return lower;
  const marked = lower.normalize().replace(/[’‘]/g, "'");
  return lookalikes.includes(marked) ? marked : fold(marked).replaceAll("'", '');
}

function gapOf(between: string, previous: Token | undefined, text: string): Gap {
  if (!previous || previous.text.endsWith('?')) return 'stop';
  if (between === ' ') return 'space';
  if (between === '' || between === '-') return 'glued';
  // "Jan. 5" and "2 lb. of salt" go on; "2 lb. Spray early" does not.
  const goesOn =
    is(previous, 'abbreviation') && (text === text.toLowerCase() || !between.includes(' '));
  if (/[!?;]/.test(between) || (/(^|[^.])\.($|[^.])/.test(between) && !goesOn)) return 'stop';
  if (/[,:…*•–—-]|\.\./.test(between)) return 'comma';
  return between.includes('\n') ? 'pause' : 'space';
}

/** Gives each word the senses of the longest phrase that starts at it, and of all shorter ones. */
function findPhrases(tokens: Token[], lexicon: Lexicon): void {
  tokens.forEach((token, at) => {
    let node = lexicon.next?.get(token.word);
    const own = is(token, 'digits') ? token.senses : undefined;
    while (node) {
      token.senses = own ? [...node.senses, ...own] : node.senses;
      const next = tokens[++at];
      node = next && next.gap !== 'stop' ? node.next?.get(next.word) : undefined;
    }
    token.kind = kindOf(token.senses);
  });
}

/** Cuts a transcript into tokens, leaves out its ums and ahs, and looks the rest up. */
export function tokenize(transcript: string, language: Language): Token[] {
  const vocabulary = VOCABULARIES[language];
  const lexicon = lexiconOf(language);
  const tokens: Token[] = [];
  let end = 0;
  let skippedSpacing = '';

  for (const match of transcript.matchAll(TOKEN)) {
    const [text, figure, letters = ''] = match;
    const word = figure ?? keyOf(letters, vocabulary);
    const between = skippedSpacing.trim() ? skippedSpacing : transcript.slice(end, match.index);
    end = match.index + text.length;
    const senses = figure
      ? sensesOfFigure(figure, vocabulary)
      : (lexicon.next?.get(word)?.senses ?? NO_SENSES);
    const token: Token = {
      start: match.index,
      end,
      text,
      spacing: between === ' ' ? between : between.replace(/[\s\0]+/g, ' '),
      gap: gapOf(between, tokens.at(-1), text),
      word,
      isPlural: vocabulary.plural.test(word),
      senses,
      kind: kindOf(senses),
    };
    // In capitals it is a name: "EM", "ER".
    const isHesitation =
      is(token, 'hesitation') && token.gap !== 'glued' && text !== text.toUpperCase();
    skippedSpacing = isHesitation ? between : '';
    if (!isHesitation) tokens.push(token);
  }
  findPhrases(tokens, lexicon);
  return tokens;
}
