import { foldText } from '@netrota/core/domain/text';

/** A name that every file system accepts: `tyt-genel-deneme-5.xlsx`. */
export function createWorkbookName(...titles: string[]): string {
  return `${foldText(titles.join(' ')).replaceAll(' ', '-')}.xlsx`;
}
