import { splitSections } from '@/core/dictation/sections';
import { followSections } from './liveSections';

const VISIT = `my diagnosis is leaf rust on the seed he purchased I would recommend pruning
  don't buy more urea you need to buy 2 liters of fungicide remind him to buy lime in 15 days `;

test('following a dictation word by word agrees with reading it whole', () => {
  const follow = followSections('en');
  const words = VISIT.repeat(10).split(' ');
  const growing = words.map((_, last) => words.slice(0, last + 1).join(' '));
  const rewritten = `remind ${growing.at(-1)}`;
  for (const text of [...growing, rewritten, 'buy', '']) {
    expect(follow(text)).toEqual(splitSections(text, 'en'));
  }
});
