import type { Paper } from '@/core/documents';
import { COLORS } from '@/theme/tokens';
import { linesOf } from './lines';
import type { Block, WeeklyReport } from './model';

const escape = (text: string): string =>
  text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The only way that text enters the page. */
const element = (tag: string, text: string, attributes = ''): string =>
  `<${tag} ${attributes}>${linesOf(text).map(escape).join('<br>')}</${tag}>`;

const each = <Item>(items: Item[], render: (item: Item) => string): string =>
  items.map(render).join('');

const styles = ({ width, height, margin }: Paper): string => `
  @page { size: ${width}pt ${height}pt; margin: ${margin}pt;
    @bottom-right { content: counter(page); font: 9pt Helvetica, Arial, sans-serif; } }
  body { margin: 0; color: ${COLORS.night}; font: 10.5pt/1.4 Helvetica, Arial, sans-serif;
    overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
  h1 { margin: 0 0 2pt; font-size: 22pt; color: ${COLORS.brand.pressed}; }
  header { margin-bottom: 14pt; }
  h2 { margin: 22pt 0 0; padding-top: 10pt; border-top: 1.5pt solid ${COLORS.brand.pressed}; font-size: 14pt; }
  h3 { margin: 10pt 0 3pt; font-size: 10.5pt; color: ${COLORS.brand.pressed}; }
  p, ul { margin: 0; }
  ul { padding-left: 16pt; }
  .subtitle { color: ${COLORS.quiet.deep}; }
  h2, h3, .subtitle { break-after: avoid; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: inherit; }
  th, td { box-sizing: border-box; padding: 3pt 6pt; border-bottom: 0.75pt solid ${COLORS.line};
    text-align: left; vertical-align: top; }
  th { background: ${COLORS.quiet.tint}; }`;

function blockHtml(block: Block): string {
  if (block.kind === 'text') return element('p', block.text);
  if (block.kind === 'list') return `<ul>${each(block.items, (item) => element('li', item))}</ul>`;
  const head = each(block.columns, ({ title, share }) =>
    element('th', title, `style="width: ${share}%"`),
  );
  const body = each(block.rows, (row) => `<tr>${each(row, (cell) => element('td', cell))}</tr>`);
  return `<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

const subtitleHtml = (text: string): string => element('p', text, 'class="subtitle"');

const visitHtml = ({ farm, subtitle, sections }: WeeklyReport['visits'][0]): string => `
  <article>${element('h2', farm)}${subtitleHtml(subtitle)}
    ${each(sections, ({ title, block }) => `<section>${element('h3', title)}${blockHtml(block)}</section>`)}
  </article>`;

/** The page that becomes the PDF. It loads nothing, so it prints with no signal. */
export const reportHtml = (report: WeeklyReport, paper: Paper): string => `<!doctype html>
  <html lang="${report.language}">
    <head><meta charset="utf-8">${element('title', report.fileName)}<style>${styles(paper)}</style></head>
    <body>
      <header>${element('h1', report.title)}${each(report.subtitles, subtitleHtml)}</header>
      ${blockHtml(report.overview)}${each(report.visits, visitHtml)}
    </body>
  </html>`;
