import type { Language } from '@/core/languages';
import { fold } from '@/core/text';
import { kindOf, UNKNOWN, type Kind } from './kinds';
import { VOCABULARIES } from './vocabulary';
import type { Area, Phrases, Role, Values } from './vocabulary/terms';

export type Unit = { name: string; isPack: boolean };

/** Every term of the grammar, and the value that it gives. */
export type Meanings = Record<Role, true> &
  Values & {
    unit: Unit;
    area: Area;
    digits: number;
    digitFraction: number;
    digitRange: [number, number];
    digitDate: { year?: number; month: number; day: number };
  };
export type Term = keyof Meanings;

/** One reading of the `length` words that start at a token. */
export type Sense = { term: Term; value: unknown; length: number };

/** A tree of phrases, word by word. A node has the senses of its whole path, longest first. */
export type Lexicon = { senses: Sense[]; kind: Kind; next: Map<string, Lexicon> | null };

const INNERMOST_CHOICE = /[([]([^()[\]]*)([)\]])/;

/** Every phrase that `phrases` stands for, as written. */
export function spellOut(phrases: Phrases): string[] {
  return phrases.split(',').flatMap(choose);
}

function choose(pattern: string): string[] {
  const choice = INNERMOST_CHOICE.exec(pattern);
  if (!choice) return pattern.split('|').flatMap((phrase) => phrase.trim() || []);
  const [whole, options = '', bracket] = choice;
  const before = pattern.slice(0, choice.index);
  const after = pattern.slice(choice.index + whole.length);
  return (bracket === ']' ? `${options}|` : options)
    .split('|')
    .flatMap((option) => choose(before + option + after));
}

function build(language: Language): Lexicon {
  const { roles, values, measures, packs, areas } = VOCABULARIES[language];
  const root: Lexicon = { senses: [], kind: UNKNOWN, next: null };

  function add(term: string, phrases: Phrases, value: unknown): void {
    for (const phrase of new Set(spellOut(fold(phrases)))) {
      const words = phrase.split(/ +/);
      words.reduce(branch, root).senses.push({ term: term as Term, value, length: words.length });
    }
  }

  for (const [role, phrases] of Object.entries(roles)) add(role, phrases, true);
  for (const [term, table] of Object.entries(values)) {
    for (const [phrases, value] of Object.entries(table)) add(term, phrases, value);
  }
  for (const [area, names] of Object.entries(areas)) add('area', names, area);
  for (const [name, names] of Object.entries(measures)) add('unit', names, { name, isPack: false });
  for (const names of packs) add('unit', names, { name: spellOut(names)[0], isPack: true });
  inherit(root);
  return root;
}

function branch(node: Lexicon, word: string): Lexicon {
  node.next ??= new Map();
  const child = node.next.get(word) ?? { senses: [], kind: UNKNOWN, next: null };
  node.next.set(word, child);
  return child;
}

function inherit(node: Lexicon): void {
  node.next?.forEach((child) => {
    child.senses.push(...node.senses);
    child.kind = kindOf(child.senses);
    inherit(child);
  });
}

const built: Partial<Record<Language, Lexicon>> = {};

export const lexiconOf = (language: Language): Lexicon => (built[language] ??= build(language));
