import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
  type IParagraphOptions,
  type IStylesOptions,
} from 'docx';
import type { Paper } from '@/core/documents';
import { COLORS } from '@/theme/tokens';
import { linesOf, printable } from './lines';
import type { Block, Table as TableBlock, WeeklyReport } from './model';

/** Word measures lengths in twentieths of a point, and type in halves. */
const twips = (points: number): number => Math.round(points * 20);

const HEADING_COLOR = COLORS.brand.pressed;
const NO_LINE = { style: 'none' } as const;
const LINE = { style: 'single', size: 6, color: COLORS.line } as const;

const stylesIn = (language: string): IStylesOptions => ({
  default: {
    document: {
      run: { font: 'Arial', size: 21, color: COLORS.night, language: { value: language } },
    },
    title: {
      run: { size: 44, bold: true, color: HEADING_COLOR },
      paragraph: { spacing: { after: twips(4) } },
    },
    heading1: {
      run: { size: 28, bold: true },
      paragraph: {
        keepNext: true,
        outlineLevel: 0,
        spacing: { before: twips(22), after: twips(2) },
        border: { top: { ...LINE, size: 12, color: HEADING_COLOR, space: 10 } },
      },
    },
    heading2: {
      run: { bold: true, color: HEADING_COLOR },
      paragraph: {
        keepNext: true,
        outlineLevel: 1,
        spacing: { before: twips(12), after: twips(4) },
      },
    },
  },
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', paragraph: { spacing: { line: 276 } } },
    {
      id: 'Subtitle',
      name: 'Subtitle',
      basedOn: 'Normal',
      run: { color: COLORS.quiet.deep },
      paragraph: { keepNext: true },
    },
    {
      id: 'ColumnTitle',
      name: 'Column Title',
      basedOn: 'Normal',
      run: { bold: true },
      paragraph: { keepNext: true },
    },
  ],
});

/** The only way that text enters the file. */
const paragraph = (text: string, look: IParagraphOptions = { style: 'Normal' }): Paragraph =>
  new Paragraph({
    ...look,
    children: linesOf(text).map((line, index) => new TextRun({ text: line, break: index && 1 })),
  });

function table({ columns, rows }: TableBlock, { width, margin }: Paper): Table {
  const pageWidth = twips(width - 2 * margin);
  const columnWidths = columns.map(({ share }) => Math.round((pageWidth * share) / 100));
  const row = (texts: string[], isHead = false): TableRow =>
    new TableRow({
      tableHeader: isHead || undefined,
      cantSplit: true,
      children: texts.map(
        (text, index) =>
          new TableCell({
            width: { type: 'dxa', size: columnWidths[index] ?? 0 },
            shading: isHead ? { type: 'clear', fill: COLORS.quiet.tint } : undefined,
            children: [paragraph(text, { style: isHead ? 'ColumnTitle' : 'Normal' })],
          }),
      ),
    });
  return new Table({
    layout: 'fixed',
    width: { type: 'dxa', size: pageWidth },
    columnWidths,
    margins: { top: twips(3), bottom: twips(3), left: twips(6), right: twips(6) },
    borders: {
      top: NO_LINE,
      left: NO_LINE,
      right: NO_LINE,
      insideVertical: NO_LINE,
      bottom: LINE,
      insideHorizontal: LINE,
    },
    rows: [
      row(
        columns.map(({ title }) => title),
        true,
      ),
      ...rows.map((texts) => row(texts)),
    ],
  });
}

function content(block: Block, paper: Paper): (Paragraph | Table)[] {
  if (block.kind === 'text') return [paragraph(block.text)];
  if (block.kind === 'list')
    return block.items.map((item) => paragraph(item, { bullet: { level: 0 } }));
  return [table(block, paper)];
}

/** The DOCX file, in base64: docx's other outputs need Node or a browser. */
export function reportDocx(report: WeeklyReport, paper: Paper): Promise<string> {
  const margin = twips(paper.margin);
  const page = {
    size: { width: twips(paper.width), height: twips(paper.height) },
    margin: { top: margin, right: margin, bottom: margin, left: margin, footer: margin / 2 },
  };
  const pageNumber = new Paragraph({
    alignment: 'right',
    children: [new TextRun({ children: [PageNumber.CURRENT], size: 18, color: COLORS.quiet.deep })],
  });
  const children = [
    paragraph(report.title, { heading: 'Title' }),
    ...report.subtitles.map((text, index, all) =>
      paragraph(text, {
        style: 'Subtitle',
        spacing: { after: index === all.length - 1 ? twips(14) : 0 },
      }),
    ),
    table(report.overview, paper),
    ...report.visits.flatMap(({ farm, subtitle, sections }) => [
      paragraph(farm, { heading: 'Heading1' }),
      paragraph(subtitle, { style: 'Subtitle' }),
      ...sections.flatMap(({ title, block }) => [
        paragraph(title, { heading: 'Heading2' }),
        ...content(block, paper),
      ]),
    ]),
  ];
  const author = printable(report.author);
  return Packer.toBase64String(
    new Document({
      title: report.fileName,
      creator: author,
      lastModifiedBy: author,
      styles: stylesIn(report.language),
      sections: [
        {
          properties: { page },
          footers: { default: new Footer({ children: [pageNumber] }) },
          children,
        },
      ],
    }),
  );
}
