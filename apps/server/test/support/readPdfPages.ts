import { extractText } from 'unpdf';
import { expect } from 'vitest';

/** The text of each page of a PDF response, with single spaces between words. */
export async function readPdfPages(response: { status: number; body: Buffer }) {
  expect(response.status).toBe(200);
  const { text } = await extractText(new Uint8Array(response.body));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
