// What is not on the phone. The environment loads this in plain Node, as `globalThis.outside`.
import { readFileSync } from 'node:fs';
import postcss from 'postcss';
import tailwind from 'tailwindcss';

export { sqliteConnection } from '@/test/support/sqlite';
export { startWorld } from '@/test/support/world';

let css: Promise<string> | undefined;

/** The app's real stylesheet, as Metro builds it for a phone. */
export function nativeCss() {
  process.env.NATIVEWIND_OS = 'ios';
  return (css ??= postcss([tailwind()])
    .process(readFileSync('global.css'), { from: undefined })
    .then((result) => result.css));
}
