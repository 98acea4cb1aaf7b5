import {strToU8} from 'fflate';
import {addEmbeddedFont} from './embeddedFont';
import type {DrawCommand, FontWeight, Page} from './page';
import {encodeUtf16Hex, PdfFile, type PdfFont, roundCoordinate} from './pdfFile';
import {addStandardFont, isWinAnsiText} from './standardFont';

type Fonts = Record<FontWeight, PdfFont>;

/** If any character is outside WinAnsi, all text uses the embedded font, so a document never mixes typefaces. */
function addFonts(file: PdfFile, pages: readonly Page[]): Fonts {
  const text = {regular: '', bold: ''};
  for (const command of pages.flatMap(page => page.commands)) {
    if (command.type === 'text') {
      text[command.fontWeight] += command.text;
    }
  }
  return isWinAnsiText(text.regular + text.bold)
    ? {regular: addStandardFont(file, 'regular'), bold: addStandardFont(file, 'bold')}
    : {regular: addEmbeddedFont(file, 'regular', text.regular), bold: addEmbeddedFont(file, 'bold', text.bold)};
}

/** PDF's y axis points up, so `pageHeight` converts each y coordinate. */
function serializeCommand(command: DrawCommand, pageHeight: number, fonts: Fonts): string {
  const x = roundCoordinate(command.x);
  if (command.type === 'text') {
    const {fontWeight, fontSize, grayLevel, text} = command;
    const y = roundCoordinate(pageHeight - command.y);
    return `BT ${grayLevel} g/${fontWeight} ${fontSize} Tf ${x} ${y} Td${fonts[fontWeight].showText(text, fontSize)} ET`;
  }
  const {width, height, grayLevel, strokeWidth} = command;
  const y = roundCoordinate(pageHeight - command.y - height);
  const path = `${x} ${y} ${roundCoordinate(width)} ${roundCoordinate(height)} re`;
  return strokeWidth === null ? `${grayLevel} g ${path} f` : `${grayLevel} G ${strokeWidth} w ${path} S`;
}

/** Serializes `pages` as PDF 1.4. Equal input gives equal bytes. */
export function writePdf(pages: readonly Page[], title: string): Uint8Array {
  const file = new PdfFile();
  const fonts = addFonts(file, pages);
  const resources = `<</Font<</regular ${fonts.regular.reference}/bold ${fonts.bold.reference}>>>>`;
  // Each page adds two objects before the page tree.
  const pageTree = file.getNextReference(2 * pages.length);
  const pageReferences = pages.map(({width, height, commands}) => {
    const contents = file.addStream(
      strToU8(commands.map(command => serializeCommand(command, height, fonts)).join('\n')),
    );
    return file.addObject(
      `<</Type/Page/Parent ${pageTree}/MediaBox[0 0 ${width} ${height}]/Resources${resources}/Contents ${contents}>>`,
    );
  });
  file.addObject(`<</Type/Pages/Kids[${pageReferences.join(' ')}]/Count ${pages.length}>>`);
  const catalog = file.addObject(`<</Type/Catalog/Pages ${pageTree}/Lang(en)>>`);
  const info = file.addObject(`<</Title<feff${encodeUtf16Hex(title)}>>>`);
  return file.serialize(catalog, info);
}
