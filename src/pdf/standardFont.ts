import metrics from './fonts/metrics.json';
import type {FontWeight} from './page';
import type {PdfFile, PdfFont} from './pdfFile';

const BASE_FONTS: Record<FontWeight, string> = {regular: 'Helvetica', bold: 'Helvetica-Bold'};
const WIN_ANSI_CODES: Partial<Record<string, number>> = metrics.winAnsiCodes;
const NON_ASCII_CHARACTER = /[^ -~]/g;
const ESCAPED_CHARACTER = /[^ -~]|[()\\]/g;

export function isWinAnsiText(text: string): boolean {
  return (text.match(NON_ASCII_CHARACTER) ?? []).every(character => character in WIN_ANSI_CODES);
}

function escapeCharacter(character: string): string {
  return `\\${WIN_ANSI_CODES[character]?.toString(8).padStart(3, '0')}`;
}

function showText(text: string): string {
  return `(${text.replace(ESCAPED_CHARACTER, escapeCharacter)})Tj`;
}

/** Adds Helvetica, which every PDF reader supplies. It encodes only text for which `isWinAnsiText` is true. */
export function addStandardFont(file: PdfFile, fontWeight: FontWeight): PdfFont {
  const source = `<</Type/Font/Subtype/Type1/BaseFont/${BASE_FONTS[fontWeight]}/Encoding/WinAnsiEncoding>>`;
  return {reference: file.addObject(source), showText};
}
