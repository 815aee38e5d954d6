import type { Section } from '@/core/records/draft';

/**
 * Ways to say one thing, parted by commas. `(a|b)` is a choice and `[a|b]` an optional choice,
 * of words or of letters: `box[es], (a|one) dozen`. Case and accents do not count.
 * Apostrophes are left out, except in `lookalikes`.
 */
export type Phrases = string;

/** The parts that a phrase can play in the grammar. A language may leave any of them empty. */
export type Role =
  // Small words
  | 'article' // a (bag)
  | 'the'
  | 'determiner' // his, that
  | 'of'
  | 'and'
  | 'or'
  | 'condition' // if (it rains)
  | 'preposition'
  | 'linkingVerb' // looks (okay)
  | 'stateVerb' // (the fence) is (down): the verb of a remark
  | 'unfinished' // avoid, very: no clause ends with it
  | 'finished' // or not: a clause can end with it, though its last word often leads on
  | 'thereIs' // opens a finding that has no subject
  | 'abbreviation' // its full stop ends no sentence
  // Words that carry nothing
  | 'hesitation' // dropped anywhere
  | 'filler' // dropped at either end of a row
  | 'looseFiller' // also an everyday word: dropped only when it stands apart
  | 'joiner'
  | 'also' // starts another recommendation
  | 'correction' // no sorry
  | 'looseCorrection' // a correction only between two amounts or two dates
  // Around a cue
  | 'preamble' // I think (he should buy)
  | 'pronoun'
  | 'person' // the owner
  | 'honorific' // Mr (Otieno)
  | 'formalPerson' // la señora, with or without (Quispe)
  | 'givenName'
  | 'beforeNamesake' // San (Pedro) is no person
  | 'toPerson' // (recordar) a (Pedro)
  | 'personLink' // (remind Pedro) to
  | 'modal'
  | 'comparative' // a modal in "better buy", but not in "they look better"
  | 'degree' // much (better)
  | 'personalModal' // (Pedro) should
  | 'needsSubject' // a modal that is not said without one
  | 'negation'
  | 'heading' // as for (the purchases)
  | 'my'
  | 'cueAdjective' // (my) final (diagnosis)
  | 'cueIs' // (the diagnosis) is
  | 'cueFor' // (the diagnosis) for today
  | 'addressee' // (remind) him
  | 'speaker' // (remind) me
  | 'ownPlan' // I'll (be back): the adviser's doing, not the owner's
  | 'looseOwnPlan' // back (in a week): a plan only at the head of a clause, before a date
  | 'cueLink' // (remind him) to
  | 'buying' // a cue only as advice: (I recommend) buying
  | 'misheardBuy'
  | 'change' // reduce (by 2 kilos)
  // A cue word in ordinary use
  | 'ordinary' // purchase order
  | 'beforeOrdinaryVerb' // didn't (buy)
  | 'beforeDoubtfulVerb' // (money) to (buy): a cue only if an amount follows
  | 'beforeOrdinaryNoun' // confirm (the diagnosis)
  | 'afterOrdinary' // (the diagnosis) was
  // Instructions
  | 'verb'
  | 'verbOrNoun' // spray, mix
  | 'object' // (spray) it
  | 'goods' // (spray) nozzles
  | 'causative' // let (the cows go): a verb that follows is no new instruction
  | 'manner' // (spray) thoroughly
  | 'again'
  | 'redo' // repeat it
  // Numbers
  | 'tensLink' // (treinta) y (dos)
  | 'hundredsLink' // (a hundred) and (five)
  | 'point'
  | 'looksLikePoint' // (dos) con (cinco kilos)
  | 'zeroDigit' // (point) oh (five)
  | 'dividedBy'
  | 'outOf' // (three) out of (four)
  | 'thousandSign' // (2)k
  | 'ordinalEnding'
  | 'couple'
  | 'paired' // (un par de) guantes is one pair
  | 'another' // another (of lime)
  | 'about'
  | 'orSo' // (ten days) or so
  | 'from'
  | 'between'
  | 'upTo'
  // Purchases
  | 'more' // (two) more (bags)
  | 'times' // (3) x (50 kg)
  | 'packSize' // (two) large (bags)
  | 'some'
  | 'need' // (he also) needs (2 bags)
  | 'otherwise' // (copper,) failing that (2 liters of Score)
  | 'lacks' // (he) needs (2 bags), said outside the purchases
  | 'per'
  | 'money'
  | 'currencySign' // $ (40)
  | 'costs' // it costs (40)
  | 'beforePrice' // that is (40 dollars)
  | 'apiece' // (40 dollars) each
  | 'atRate'
  | 'doseBasis' // (per) plant
  | 'qualifier' // goes on about the same product: preferably, each
  | 'numberedName' // a name that sounds like an amount: two four D
  | 'beforeName' // triple (15)
  | 'afterName' // (80) WP
  | 'notAfterName' // (300) day old chicks
  // Dates
  | 'slash' // (3) / (March)
  | 'on'
  | 'roughlyOn' // before (Friday)
  | 'starting'
  | 'in' // in (15 days)
  | 'inMonth' // in (March)
  | 'atAge' // a los (30 días)
  | 'lasting' // for (5 days)
  | 'until'
  | 'few'
  | 'fromNow'
  | 'later'
  | 'after'
  | 'before'
  | 'daysOn' // (de hoy) en (ocho)
  | 'cropEvent'
  | 'this'
  | 'next'
  | 'nextAfterNoun' // (el viernes) que viene
  | 'afterNext'
  | 'coming'
  | 'last'
  | 'weekend'
  | 'tonight'
  | 'clock' // (5) pm
  | 'onOrdinalDay' // on the (18th)
  | 'onCardinalDay' // el (18)
  | 'notADay' // (la) primera: an ordinal that no day of the month takes
  | 'counted' // (on the second) plot
  | 'beforeNoDate' // until (Friday)
  | 'butRather' // (not tomorrow) but
  | 'noDate' // (por) la mañana
  | 'every'
  | 'everyOther'
  | 'intervals'
  | 'timesPer' // (twice) a (week)
  | 'occasions' // (three) times
  | 'dayPart'; // (every) morning

/** A length of time. Months are kept apart because their lengths differ. */
export type Length = {
  days: number;
  months: number;
  /** Only Monday to Friday count. */
  isWorking?: boolean;
};

export type Edge = 'start' | 'middle' | 'end';
export type Area = 'ha' | 'acre';

/** The phrases that stand for a value, and the kind of value that each gives. */
export type Values = {
  cueVerb: Section;
  cueNoun: Section;
  /** As often an everyday word, so a cue only at the head of a clause or before an amount. */
  looseCue: Section;
  /** Below a hundred. */
  number: number;
  hundred: number;
  /** "One (fifty)". */
  impliedHundred: number;
  thousand: number;
  million: number;
  dozen: number;
  fraction: number;
  ordinal: number;
  /** January is 1. */
  month: number;
  /** Monday is 0. */
  weekday: number;
  /** "Mondays". */
  weekdays: number;
  /** Days from the visit. */
  nearDay: number;
  holiday: { month: number; day: number };
  period: Length;
  edge: Edge;
  /** "Weekly". */
  frequency: Length;
  /** "Twice". */
  timesWord: number;
};

/** A unit's singular, its plural and then any other spellings. */
type UnitNames = Record<string, Phrases>;

export type Vocabulary = {
  roles: Record<Role, Phrases>;
  values: { [Term in keyof Values]: Record<Phrases, Values[Term]> };
  /** By stored spelling, which is the same in every language. */
  measures: UnitNames;
  areas: Record<Area, Phrases>;
  /** Each is a singular, a plural and any other spellings. A pack is stored by its singular. */
  packs: Phrases[];
  /** Another language's pack, and the plain name for it here. */
  translatedPacks: Record<string, string>;
  /** The stored units to offer first. */
  commonUnits: string[];
  /** The cues to prime a recogniser with, spelled as it should write them. */
  spokenCues: string[];
  /** Words that would pass for another without their accent or apostrophe. */
  lookalikes: string[];
  plural: RegExp;
  /** The form of a verb after "I recommend", by which one that is not listed is known. */
  advisedVerb: RegExp;
  decimalMark: '.' | ',';
  /** Whether 3/4 is in March. */
  monthFirst: boolean;
};

export const days = (count: number): Length => ({ days: count, months: 0 });
export const WORKING_DAY: Length = { ...days(1), isWorking: true };
export const months = (count: number): Length => ({ days: 0, months: count });

/** Numbers a list of phrases: `first`, `first + step` and so on. */
export const counting = (first: number, list: Phrases, step = 1): Record<Phrases, number> =>
  Object.fromEntries(list.split(',').map((phrase, index) => [phrase, first + index * step]));
