import type { FLOOR } from '@/test/support/ownerScreens';

/**
 * Runs in the page, so it can use nothing outside itself. It lists every way in which the screen
 * or sheet in front falls short of the floor, with text enlarged by `zoom`.
 */
export function measure({ floor, zoom }: { floor: typeof FLOOR; zoom: number }) {
  const CONTROLS =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults: string[] = [];
  const front = document.querySelector('[aria-modal=true]') ?? document.body;
  const all = (selector: string, within: Element = front) =>
    [...within.querySelectorAll<HTMLElement>(selector)].filter(
      (each) =>
        each.checkVisibility() &&
        !each.closest('[aria-hidden=true]') &&
        each.getBoundingClientRect().bottom > 0,
    );
  const report = (element: Element, fault: string) =>
    faults.push(`"${(element.ariaLabel ?? element.textContent).slice(0, 40)}" ${fault}`);

  const channels = (color: string) => color.match(/[\d.]+/g)!.map(Number);
  function luminance(color: number[]) {
    const [r, g, b] = color.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
  }
  function groundOf(element: Element | null): number[] {
    if (!element) return [255, 255, 255];
    const [r, g, b, alpha = 1] = channels(getComputedStyle(element).backgroundColor);
    const under = alpha < 1 ? groundOf(element.parentElement) : [0, 0, 0];
    return [r, g, b].map((value, index) => value * alpha + under[index] * (1 - alpha));
  }

  const inkOf = (text: Element) => {
    const range = document.createRange();
    range.selectNodeContents(text);
    return range.getBoundingClientRect();
  };
  const texts = all('*').filter((each) =>
    [...each.childNodes].some((node) => node instanceof Text && node.data.trim()),
  );
  if (texts.length === 0) faults.push('nothing to measure');

  for (const text of [...texts, ...all('input, textarea')]) {
    const style = getComputedStyle(text);
    const least = floor.text * (text.closest('[role=tab]') ? 1 : zoom);
    if (parseFloat(style.fontSize) < least) report(text, `is set at ${style.fontSize}`);
    const [dark, light] = [channels(style.color), groundOf(text)]
      .map(luminance)
      .sort((a, b) => a - b);
    const contrast = (light + 0.05) / (dark + 0.05);
    if (contrast < floor.contrast) report(text, `has a contrast of ${contrast.toFixed(1)}`);
  }

  const prose = texts.filter((text) => !text.matches('textarea'));
  for (const text of prose) {
    const ink = inkOf(text);
    // A space at the end of a line may hang over the edge.
    const slack = parseFloat(getComputedStyle(text).fontSize) * 0.4;
    const box = (text.closest(`${CONTROLS}, [data-testid=card]`) ?? text).getBoundingClientRect();
    const spills =
      ink.left < Math.max(box.left, 0) - 1 ||
      ink.right > Math.min(box.right, innerWidth) + slack ||
      ink.bottom > box.bottom + slack;
    if (spills || text.scrollHeight > text.clientHeight + slack) report(text, 'is clipped');
    // Enlarged, a long word can be wider than the phone. At the usual size none may be split.
    for (const word of zoom === 1
      ? (text.firstChild!.nodeValue?.matchAll(/(?<=^|\s)\p{L}+(?=\s|$)/gu) ?? [])
      : []) {
      const range = document.createRange();
      range.setStart(text.firstChild!, word.index);
      range.setEnd(text.firstChild!, word.index + word[0].length);
      if (range.getClientRects().length > 1) report(text, `splits "${word[0]}"`);
    }
  }

  const controls = all(CONTROLS);
  for (const control of controls) {
    const { width, height, left, right } = control.getBoundingClientRect();
    if (Math.min(width, height) < floor.target - 0.5) report(control, `is ${width} by ${height}`);
    if (left < -1 || right > innerWidth + 1) report(control, 'runs off the screen');
  }
  for (const pressable of all('[tabindex="0"]:not([role], input, textarea)')) {
    if (getComputedStyle(pressable).cursor === 'pointer') report(pressable, 'has no role');
  }
  for (const card of all('[data-testid=card]')) {
    const count = all(CONTROLS, card).length;
    if (count > floor.actionsPerCard) report(card, `has ${count} actions`);
  }

  const parts = [...prose, ...controls].map((part) => ({
    part,
    box: part.getBoundingClientRect(),
  }));
  for (const [index, a] of parts.entries()) {
    for (const b of parts.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      const nested = a.part.contains(b.part) || b.part.contains(a.part);
      if (across > 1 && down > 1 && !nested) report(a.part, `overlaps "${b.part.textContent}"`);
    }
  }
  return faults;
}
