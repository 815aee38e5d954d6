import type { Doubt } from '@/core/records/draft';
import { read } from '../grammar';
import { listItems, trim } from '../prose';
import { remark, runsOn } from '../remarks';
import { rowsOfAll, type SortedRow } from '../rows';
import { is, spanOf, textOf, type Token } from '../tokens';
import { correct, perArea, perDose, type Amount } from './amounts';
import { buy, fallback, holdsChoice, leadsToChoice } from './choices';
import { findCorrected } from './corrections';
import { qualifier, readPieces, vagueAmount, type Piece } from './pieces';
import { price } from './prices';

type Line = {
  /** Everything that was said for it. */
  words: Token[];
  product: Token[];
  /** The piece that gave it its amount. */
  counted?: Counted;
  productFirst?: boolean;
  /** The amount was just corrected, so the product may be said again. */
  isRestated?: boolean;
  /** A correction may have been meant for another line. */
  isGuess?: boolean;
  /** It offers something to buy instead, whose amount is still to come or has been said. */
  choice?: 'awaited' | 'said';
};

type Counted = Piece & { amount: Amount };

/** How many lines back a correction can reach. */
const MOST_LINES_BACK = 12;

const isCounted = (piece: Piece): piece is Counted => !!piece.amount;
const isTight = (piece?: Piece): boolean => piece?.joint === 'none' || piece?.joint === 'pause';

/** Whether the words name a product. "Of urea" does; "for the maize" and "of 50 kg" do not. */
function namesProduct(piece?: Piece): boolean {
  if (!piece || piece.amount || piece.isPrice || !isTight(piece)) return false;
  const { words } = piece;
  if (!is(words[0], 'of')) return !qualifier(words, 0);
  return !is(words.at(-1), 'unit') || words.length === 1;
}

/**
 * The amounts that close a line ("urea 30 kg") and do not open one ("30 kg urea"). With no
 * punctuation only the end of the list tells which it is, so it is read backwards.
 */
function findClosingAmounts(pieces: Piece[]): Set<Piece | undefined> {
  const closing = new Set<Piece | undefined>();
  for (let at = pieces.length - 1; at >= 0; at--) {
    const [piece, next, afterNext] = pieces.slice(at, at + 3);
    const isTaken = next?.joint === 'pause' || (isTight(afterNext) && closing.has(afterNext));
    const opens = namesProduct(next) && (is(next?.words[0], 'of') || !isTaken);
    if (piece?.amount && !opens) closing.add(piece);
  }
  return closing;
}

/** A piece, with what the pieces after it say about it. */
type Outlook = { piece: Piece; next?: Piece; closing: Set<Piece | undefined> };

function amountStartsLine(line: Line, { piece, next, closing }: Outlook): boolean {
  const hasProduct = namesProduct(next);
  if (piece.joint === 'correction') return false;
  if (!line.counted) {
    if (qualifier(line.product, 0)) return false;
    return isTight(piece) ? !closing.has(piece) : hasProduct || piece.joint === 'and';
  }
  if (line.product.every((word) => is(word, 'of')) && piece.joint !== 'break') return false;
  if (hasProduct || piece.joint === 'and' || piece.joint === 'break') return true;
  // "3 buckets" is a line, while "500 ml" is the size of the product before it.
  return !!piece.amount?.unit?.isPack && !line.productFirst;
}

function wordsStartLine(line: Line, { piece, next, closing }: Outlook): boolean {
  const { joint, words } = piece;
  const hasAmount =
    !!next?.amount && (isTight(next) || next.joint === 'comma') && closing.has(next);
  if (joint === 'correction' || piece.isPrice || (line.counted && !line.product.length))
    return false;
  if (qualifier(words, 0) && !vagueAmount(words, 0))
    return !isTight(piece) && isTight(next) && !!next?.amount;
  if (joint === 'break' || joint === 'comma') return true;
  if (joint === 'and')
    return !!line.productFirst || (!!line.counted && hasAmount) || !!vagueAmount(words, 0);
  if (line.productFirst) return hasAmount || joint === 'pause';
  return (
    joint === 'pause' && !!line.counted && hasAmount && !is(line.product.at(-1), 'preposition')
  );
}

/** In "6 buckets and a shovel" the pack is the product. In "6 bags, 50 kg of urea" it is not. */
const endsAtPack = ({ counted, product }: Line, { joint, amount }: Piece): boolean =>
  !!counted?.amount.unit?.isPack &&
  !product.length &&
  (joint === 'and' || (joint === 'comma' && !!amount && amount.unit?.isPack !== false));

function startsLine(line: Line, outlook: Outlook): boolean {
  const { amount, joint, words } = outlook.piece;
  if (fallback(words, 0) || (line.choice && buy(words, words.length - 1))) return false;
  if (endsAtPack(line, outlook.piece)) return true;
  if (!amount) return wordsStartLine(line, outlook);
  return (line.choice !== 'awaited' || joint === 'and') && amountStartsLine(line, outlook);
}

function addAmount(line: Line, piece: Counted): void {
  const { counted } = line;
  if (!counted) {
    line.productFirst = line.product.length > 0 && !qualifier(line.product, 0);
    line.counted = piece;
  } else if (piece.joint === 'correction') {
    line.counted = { ...piece, amount: correct(counted.amount, piece.amount) };
  } else if (line.choice) {
    line.product.push(...piece.jointWords, ...piece.words);
    line.choice = 'said';
  } else if (line.productFirst && piece.amount.unit?.isPack && !counted.amount.unit?.isPack) {
    // "Ivermectin 500 ml 2 bottles": the first amount was the size.
    line.product.push(...counted.words);
    line.counted = piece;
  } else {
    line.product.push(...piece.jointWords, ...piece.words);
  }
  line.isRestated = piece.joint === 'correction';
}

function addWords(line: Line, piece: Piece): void {
  if (line.isRestated && namesProduct(piece)) line.product = [];
  for (const word of piece.jointWords.concat(piece.words)) line.product.push(word);
  line.isRestated = false;
  if (leadsToChoice(piece.words)) line.choice = 'awaited';
}

/**
 * Applies a correction that does not simply follow its line, and gives the pieces that it took.
 * It may name its product on either side: "make that 6 bags of urea", "make the urea 6 bags".
 */
function correctEarlier(lines: Line[], piece: Piece, next?: Piece): Piece[] {
  const [counted, named] = piece.amount
    ? [piece, namesProduct(next) ? next : undefined]
    : [next, piece];
  if (!counted || !isCounted(counted)) return [];
  const recent = lines.slice(-MOST_LINES_BACK);
  const { at, isGuess } = findCorrected(
    recent.map((line) => ({ amount: line.counted?.amount, product: line.product })),
    { amount: counted.amount, product: named?.words ?? [] },
  );
  const line = recent.at(at ?? -1);
  if (line) line.isGuess ||= isGuess;
  if (!line || at === undefined || (line === lines.at(-1) && counted === piece)) return [];
  addAmount(line, { ...counted, joint: 'correction' });
  return named ? [counted, named] : [counted];
}

function readLines(pieces: Piece[]): Line[] {
  const closing = findClosingAmounts(pieces);
  const lines: Line[] = [];
  let taken: Piece[] = [];
  pieces.forEach((piece, at) => {
    if (piece.joint === 'correction') taken = correctEarlier(lines, piece, pieces[at + 1]);
    if (taken.includes(piece)) return;
    let line = lines.at(-1);
    if (!line || startsLine(line, { piece, next: pieces[at + 1], closing })) {
      line = { words: [], product: [] };
      lines.push(line);
      piece.jointWords = [];
    }
    for (const word of piece.jointWords.concat(piece.words)) line.words.push(word);
    if (isCounted(piece)) addAmount(line, piece);
    else addWords(line, piece);
  });
  lines.forEach((line, at) => at > 0 && shareUnit(line, lines[at - 1]));
  return lines;
}

/** "(2 bags of urea and) 3 of lime" leaves its unit out. "A dozen of eggs" and "2 of those" do not. */
function shareUnit(line: Line, before?: Line): void {
  const { counted, product } = line;
  if (!counted || counted.amount.unit || counted.words.some((word) => is(word, 'dozen'))) return;
  if (is(product[0], 'of') && !is(product[1], 'determiner') && is(before?.product[0], 'of'))
    counted.amount = { ...counted.amount, unit: before?.counted?.amount.unit };
}

/** Applies a "per" said after the product: an area makes a rate, anything else a dose. */
function applyPer(amount: Amount, product: Token[]): { amount?: Amount; product: Token[] } {
  for (let at = 1; at < product.length && !is(product[at - 1], 'atRate'); at++) {
    at = price(product, at)?.end ?? at;
    if (is(product[at - 1], 'unit')) continue;
    const rate = perArea(product, at);
    if (rate)
      return {
        amount: { ...amount, area: rate.value },
        product: [...product.slice(0, at), ...product.slice(rate.end)],
      };
    if (amount.unit && !is(product[at - 1], 'preposition') && read(perDose, product, at))
      return { product };
  }
  return { amount, product };
}

/** "Calcium and boron" is one product and "urea and gloves" is two, but they sound alike. */
const mayBeTwo = (product: Token[]): boolean =>
  product.some((word) => is(word, 'and')) || !!remark(product, 0) || runsOn(product);

function toRow(line: Line): SortedRow<'purchases'> {
  const section = 'purchases';
  const source = spanOf(line.words);
  const { amount, product = [] } = line.counted
    ? applyPer(line.counted.amount, trim(line.product, 'of'))
    : {};
  if (!amount || amount.isUnclear)
    return {
      section,
      source,
      quantity: 1,
      unit: 'unit',
      product: textOf(line.words),
      doubts: ['noAmount'],
    };

  const { unit, packSize = [], area } = amount;
  const packIsProduct =
    unit?.isPack &&
    (!product.length ||
      (!line.productFirst && !is(line.product[0], 'of') && is(product[0], 'preposition')));
  const name = unit && !packIsProduct ? unit.name : 'unit';
  const doubts: Doubt[] = amount.isRange || line.isGuess ? ['amountRange'] : [];
  if (line.choice || holdsChoice(product) || mayBeTwo(product)) doubts.push('twoProducts');
  return {
    section,
    source,
    quantity: Number.isInteger(amount.quantity)
      ? amount.quantity
      : Number(amount.quantity.toFixed(6)),
    unit: area ? `${name}/${area}` : name,
    product: textOf([...packSize, ...(packIsProduct ? unit.words : []), ...product]),
    doubts,
  };
}

export const readPurchases = (tokens: Token[]): SortedRow[] =>
  rowsOfAll(listItems(tokens), (item) => readLines(readPieces(trim(item))).map(toRow));
