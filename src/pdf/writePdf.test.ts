import {readPdf} from '../../test/readPdf';
import {buildScoresheet} from '../../test/scoresheetBuilders';
import {layOutScoresheet} from './scoresheetLayout';
import {writePdf} from './writePdf';

test('writePdf writes a scoresheet as one page', async () => {
  const pdf = await readPdf(writePdf([layOutScoresheet(buildScoresheet(), 'letter').page], 'Entry 1042'));

  expect(pdf.pageCount).toBe(1);
});
