import { addMinutes, format } from 'date-fns';
import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

const FIRST_HIGH_WATER = new Date(2027, 0, 1, 1, 12);
const TIDAL_PERIOD_MINUTES = 745;
const TIDES_PER_SPRING_CYCLE = 28.5;
const PAGE_COUNT = 2;
const ROWS_PER_PAGE = 30;

function formatTide(tideIndex: number): string[] {
  const time = addMinutes(FIRST_HIGH_WATER, tideIndex * TIDAL_PERIOD_MINUTES);
  const heightMetres = 5.4 - Math.cos((2 * Math.PI * tideIndex) / TIDES_PER_SPRING_CYCLE);
  return [format(time, 'EEEE d MMMM'), format(time, 'HH:mm'), `${heightMetres.toFixed(1)} m`];
}

export async function createTideTablePdf(): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create();
  pdf.setTitle('Saltby tide table');
  const headingFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (let pageIndex = 0; pageIndex < PAGE_COUNT; pageIndex++) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText('High water at Saltby, January 2027', {
      x: 56,
      y: 770,
      size: 22,
      font: headingFont,
    });
    for (let rowIndex = 0; rowIndex < ROWS_PER_PAGE; rowIndex++) {
      formatTide(pageIndex * ROWS_PER_PAGE + rowIndex).forEach((text, columnIndex) =>
        page.drawText(text, { x: 56 + columnIndex * 200, y: 725 - rowIndex * 22, size: 12 }),
      );
    }
  }
  return new Uint8Array(await pdf.save());
}
