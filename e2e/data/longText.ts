import {MAX_LENGTHS} from '../../src/domain/limits';

/** Repeats `text` to exactly `length` characters, the last of which is not a space. */
function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `).replace(/ $/, '.');
}

/** The longest text that each field accepts. */
export const LONG_TEXT = {
  judgeName: repeatToLength('Zoë Dvořák-Łęcka Wolfeschlegelsteinhausen', MAX_LENGTHS.judgeName),
  email: '@homebrewers.example.org'.padStart(MAX_LENGTHS.email, 'competition.judge.'),
  otherQualification: repeatToLength('Diploma in Brewing and Sensory Science', MAX_LENGTHS.otherQualification),
  flightName: repeatToLength('Table 12, strong Belgian and monastic ales', MAX_LENGTHS.flightName),
  competitionName: repeatToLength('Intercontinental Homebrewers Championship', MAX_LENGTHS.competitionName),
  entryNumber: 'WM2027-'.padEnd(MAX_LENGTHS.entryNumber, '0'),
  specialInfo: repeatToLength('Morello cherries, Madagascar vanilla and toasted oak.', MAX_LENGTHS.specialInfo),
  bottleNotes: repeatToLength('Ring in the neck and sediment on the shoulder.', MAX_LENGTHS.bottleNotes),
  descriptorName: repeatToLength('Schwarzwälderkirschtorte', MAX_LENGTHS.descriptorName),
  comment: repeatToLength('Sour cherry leads, then vanilla and a drying oak note.', MAX_LENGTHS.comment),
};
