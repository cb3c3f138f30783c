import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import PDFDocument from 'pdfkit';
import type { Locale } from '@netrota/core/domain/curriculum';
import { FONTS_DIRECTORY } from '../../../assetDirectories';
import { FONT_WEIGHTS, PAGE } from './theme';

export type Pdf = PDFKit.PDFDocument;

const limitConcurrency = pLimit(1);

/** Drawing is synchronous, so all files share one queue that runs one step per event loop iteration. */
function scheduleStep(runStep: () => void): Promise<void> {
  return limitConcurrency(async () => {
    await setImmediate();
    runStep();
  });
}

/** Calls `drawPages` for each of `items`. The server answers other requests between the calls. */
export async function renderPdf<Item>(
  { title, locale }: { title: string; locale: Locale },
  items: Item[],
  drawPages: (pdf: Pdf, item: Item) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: locale,
    info: { Title: title, Creator: 'Netrota' },
  });
  for (const weight of FONT_WEIGHTS) {
    pdf.registerFont(weight, path.join(FONTS_DIRECTORY, `Metropolis-${weight}.otf`));
  }
  for (const item of items) {
    await scheduleStep(() => {
      drawPages(pdf, item);
      pdf.flushPages();
    });
  }
  await scheduleStep(() => pdf.end());
  return buffer(pdf);
}
