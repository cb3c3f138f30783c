import { foldText } from '@netrota/core/domain/text';

/** A name that every file system accepts: `8-a-lgs-gelisim-raporu.pdf`. */
export function createPdfName(...titles: string[]): string {
  return `${foldText(titles.join(' ')).replaceAll(' ', '-')}.pdf`;
}
