import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { fillIn, formatDate, type Phrase } from '@laeretid/domain';
import PdfDocument from 'pdfkit';
import type { Pdf, PdfBlock, PdfColumn, PdfTable } from './pdf-content';

type Doc = PDFKit.PDFDocument;

// pdfkit's own Helvetica lacks the Sami letters č đ ŋ ŧ.
const fontFile = (weight: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);

const MARGIN = 56;
const CELL_PADDING = 4;
const RULE_COLOUR = '#E6D8BC';

const styles = {
  title: { font: 'bold', size: 20, colour: '#000000' },
  heading: { font: 'bold', size: 14, colour: '#8B5A24' },
  subheading: { font: 'bold', size: 10.5, colour: '#000000' },
  text: { font: 'regular', size: 10, colour: '#222222' },
  aside: { font: 'regular', size: 9, colour: '#666666' },
  cell: { font: 'regular', size: 9, colour: '#222222' },
  strongCell: { font: 'bold', size: 9, colour: '#000000' },
};
type Style = keyof typeof styles;

const pageLabel: Phrase = { en: 'Page {page} of {pages}', nb: 'Side {page} av {pages}' };

const styled = (doc: Doc, style: Style) =>
  doc.font(styles[style].font).fontSize(styles[style].size).fillColor(styles[style].colour);
const textWidth = (doc: Doc) => doc.page.width - 2 * MARGIN;

// The font has no glyph for a tab or a carriage return.
const printable = (text: string) => text.replace(/\r\n?/g, '\n').replace(/\t/g, '    ').normalize('NFC');

/** Starts a new page unless `height` fits on this one. Returns whether it did. */
function makeRoom(doc: Doc, height: number): boolean {
  const full = doc.y + height > doc.page.maxY() && doc.y > MARGIN;
  if (full) doc.addPage();
  return full;
}

function writeText(doc: Doc, style: Style, text: string, { before = 0, after = 6, keepWith = 0 } = {}): void {
  if (!makeRoom(doc, before + keepWith) && doc.y > MARGIN) doc.y += before;
  styled(doc, style).text(printable(text), MARGIN, doc.y, { width: textWidth(doc) });
  doc.y += after;
}

interface Cell {
  height: number;
  /** Leaves `doc.y` below the text. */
  draw(top: number): void;
}

function layOutCell(doc: Doc, text: string, style: Style, left: number, box: { width: number; align?: 'right' }): Cell {
  const slack = box.width - styled(doc, style).widthOfString(text);
  if (slack < 0 || text.includes('\n')) {
    return { height: doc.heightOfString(text, box), draw: (top) => styled(doc, style).text(text, left, top, box) };
  }
  // Most cells fit on a line, and are spared the search for places to break it.
  const height = doc.currentLineHeight(true);
  return {
    height,
    draw(top) {
      styled(doc, style).text(text, left + (box.align ? slack : 0), top, { lineBreak: false });
      doc.y = top + height;
    },
  };
}

function layOutRow(doc: Doc, columns: PdfColumn[], texts: string[], styleOf: (column: number) => Style) {
  const unit = textWidth(doc) / columns.reduce((sum, { share = 1 }) => sum + share, 0);
  let left = MARGIN;
  const cells = columns.map(({ share = 1, align }, index) => {
    const width = share * unit - (index < columns.length - 1 ? 2 * CELL_PADDING : 0);
    const cell = layOutCell(doc, printable(texts[index] ?? ''), styleOf(index), left, { width, align });
    left += share * unit;
    return cell;
  });
  // The tallest is drawn last, since it alone may run onto the next page.
  cells.sort((a, b) => a.height - b.height);
  return { cells, height: (cells.at(-1)?.height ?? 0) + 2 * CELL_PADDING };
}

function drawRow(doc: Doc, { cells }: ReturnType<typeof layOutRow>): void {
  const top = doc.y + CELL_PADDING;
  for (const cell of cells) cell.draw(top);
  doc.y += CELL_PADDING;
  doc
    .moveTo(MARGIN, doc.y)
    .lineTo(MARGIN + textWidth(doc), doc.y)
    .lineWidth(0.5)
    .stroke(RULE_COLOUR);
}

function writeTable(doc: Doc, { columns, rows, total }: PdfTable): void {
  const headings = layOutRow(
    doc,
    columns,
    columns.map(({ heading }) => heading),
    () => 'strongCell',
  );
  makeRoom(doc, 3 * headings.height);
  drawRow(doc, headings);
  for (const texts of total ? [...rows, total] : rows) {
    const row = layOutRow(doc, columns, texts, () => (texts === total ? 'strongCell' : 'cell'));
    if (makeRoom(doc, row.height)) drawRow(doc, headings);
    drawRow(doc, row);
  }
  doc.y += 12;
}

function writeFacts(doc: Doc, facts: string[][]): void {
  for (const fact of facts) {
    const row = layOutRow(doc, [{ heading: '' }, { heading: '', share: 2 }], fact, (column) =>
      column === 0 ? 'aside' : 'text',
    );
    makeRoom(doc, row.height);
    drawRow(doc, row);
  }
  doc.y += 12;
}

function writeBlock(doc: Doc, block: PdfBlock): void {
  if ('heading' in block) writeText(doc, 'heading', block.heading, { before: 10, keepWith: 80 });
  else if ('subheading' in block) writeText(doc, 'subheading', block.subheading, { before: 6, after: 2, keepWith: 48 });
  else if ('text' in block) writeText(doc, 'text', block.text);
  else if ('aside' in block) writeText(doc, 'aside', block.aside, { after: 4 });
  else if ('facts' in block) writeFacts(doc, block.facts);
  else if ('table' in block) writeTable(doc, block.table);
  else makeRoom(doc, Infinity);
}

function writeFooters(doc: Doc, { title, language, madeOn }: Pdf): void {
  const pages = doc.bufferedPageRange().count;
  for (let page = 1; page <= pages; page++) {
    doc.switchToPage(page - 1);
    const top = doc.page.height - MARGIN + 16;
    // With a height, text below the margin does not start a new page.
    const line = { width: textWidth(doc), height: 14 };
    styled(doc, 'aside').text(`${formatDate(madeOn)} · ${title}`, MARGIN, top, {
      ...line,
      width: line.width - 100,
      ellipsis: true,
    });
    doc.text(fillIn(pageLabel[language], { page, pages }), MARGIN, top, { ...line, align: 'right' });
  }
}

// Pages are held until their number is known, and pdfkit holds each drawing operation as an array of its own.
// Unjoined, a claim of a thousand pages takes 400 MB.
function joinOperations({ content }: PDFKit.PDFPage): void {
  const stream = content as unknown as { buffer: Uint8Array[] };
  stream.buffer = [Buffer.concat(stream.buffer)];
}

export function writePdf(pdf: Pdf): Promise<Buffer> {
  const doc = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: pdf.language,
    info: { Title: pdf.title, Creator: 'Læretid' },
  });
  let filling = doc.page;
  doc.on('pageAdded', () => {
    joinOperations(filling);
    filling = doc.page;
  });
  doc.registerFont('regular', fontFile('400Regular')).registerFont('bold', fontFile('700Bold'));
  writeText(doc, 'title', pdf.title, { after: pdf.subtitle ? 0 : 12 });
  if (pdf.subtitle) writeText(doc, 'text', pdf.subtitle, { after: 12 });
  for (const block of pdf.blocks) writeBlock(doc, block);
  writeFooters(doc, pdf);
  doc.end();
  return buffer(doc);
}
