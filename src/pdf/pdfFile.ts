import {strToU8} from 'fflate';
import {REPLACEMENT_CHARACTER} from '../domain/text';
import {concatBytes} from './bytes';
import {isLoneSurrogate} from './printableText';

/** The second line's four bytes above 127 mark the file as binary. */
const FILE_HEADER = '%PDF-1.4\n%ÿÿ\n';

/** Returns the UTF-16BE code units of `text` as hexadecimal digits. */
export function encodeUtf16Hex(text: string): string {
  return Array.from(text, character => (isLoneSurrogate(character) ? REPLACEMENT_CHARACTER : character))
    .join('')
    .split('')
    .map(codeUnit => formatHex16(codeUnit.charCodeAt(0)))
    .join('');
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatHex16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Collects indirect objects and serializes them with a cross-reference table. */
export class PdfFile {
  private readonly objects: Uint8Array[][] = [];

  /** Returns the reference of the object that is added after `skippedCount` more objects. */
  getNextReference(skippedCount = 0): string {
    return `${this.objects.length + skippedCount + 1} 0 R`;
  }

  /** Returns the new object's reference. */
  addObject(source: string): string {
    return this.addChunks([strToU8(source)]);
  }

  /** Returns the new stream's reference. `entries` are added to its dictionary. */
  addStream(data: Uint8Array, entries = ''): string {
    return this.addChunks([strToU8(`<</Length ${data.length}${entries}>>\nstream\n`), data, strToU8('\nendstream')]);
  }

  serialize(catalogReference: string, infoReference: string): Uint8Array {
    const chunks: Uint8Array[] = [];
    let byteLength = 0;
    function appendChunk(chunk: Uint8Array): void {
      chunks.push(chunk);
      byteLength += chunk.length;
    }

    appendChunk(strToU8(FILE_HEADER));
    let crossReferences = '0000000000 65535 f \n';
    this.objects.forEach((objectChunks, index) => {
      crossReferences += `${String(byteLength).padStart(10, '0')} 00000 n \n`;
      [strToU8(`${index + 1} 0 obj\n`), ...objectChunks, strToU8('\nendobj\n')].forEach(appendChunk);
    });
    const size = this.objects.length + 1;
    const trailer = `<</Size ${size}/Root ${catalogReference}/Info ${infoReference}>>`;
    appendChunk(strToU8(`xref\n0 ${size}\n${crossReferences}trailer\n${trailer}\nstartxref\n${byteLength}\n%%EOF\n`));
    return concatBytes(chunks);
  }

  private addChunks(chunks: Uint8Array[]): string {
    const reference = this.getNextReference();
    this.objects.push(chunks);
    return reference;
  }
}

export interface PdfFont {
  reference: string;
  /** Returns the operators that show `text` at the current point. */
  showText: (text: string, fontSize: number) => string;
}
