const turkishCollator = new Intl.Collator('tr', { numeric: true });

/** Folds Turkish case, diacritics and separators: `IŞIK, Çağla` becomes `isik cagla`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function compareTurkishText(left: string, right: string): number {
  return turkishCollator.compare(left, right);
}

/** Whether `text` contains every word of `searchText`, after folding both. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(' ')
    .every((word) => foldedText.includes(word));
}

/** Every word but the surname. */
export function getGivenName(fullName: string): string {
  return fullName.replace(/\s+\S+$/, '');
}
