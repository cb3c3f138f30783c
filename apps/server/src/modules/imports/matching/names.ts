import { foldText } from '@netrota/core/domain/text';

export function splitName(fullName: string): string[] {
  return foldText(fullName).split(' ');
}

/** Equal for `Tuğçe Işık` and `ISIK, TUGCE`. */
export function getNameKey(fullName: string): string {
  return splitName(fullName).sort().join(' ');
}
