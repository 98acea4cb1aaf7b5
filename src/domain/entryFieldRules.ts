import {describeMaxLength} from './fieldSchemas';
import {MAX_LENGTHS} from './limits';
import type {Style} from './style';

export function findEntryNumberProblem(entryNumber: string): string | null {
  const {length} = entryNumber.trim();
  if (length === 0) {
    return 'Enter the entry number.';
  }
  return length > MAX_LENGTHS.entryNumber ? describeMaxLength(MAX_LENGTHS.entryNumber) : null;
}

export function describeDuplicate(entryNumber: string): string {
  return `Entry ${entryNumber} is already in this flight.`;
}

/** With a null `style`, checks only the length. */
export function findSpecialInfoProblem(specialInfo: string, style: Style | null): string | null {
  const {length} = specialInfo.trim();
  if (length === 0 && style?.needsSpecialInfo) {
    return `${style.name} needs its special ingredients. Enter what the brewer declared.`;
  }
  return length > MAX_LENGTHS.specialInfo ? describeMaxLength(MAX_LENGTHS.specialInfo) : null;
}
