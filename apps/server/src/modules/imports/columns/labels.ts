import { foldText } from '@netrota/core/domain/text';

/** Folds case and diacritics and removes separators: `Öğr.No` becomes `ogrno`. */
export function foldLabel(label: string): string {
  return foldText(label).replaceAll(' ', '');
}

/** Every one of `prefixes` followed by every one of `suffixes`. */
export function combineLabels(prefixes: readonly string[], suffixes: readonly string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => `${prefix} ${suffix}`));
}

export function combineLabelsInAnyOrder(left: readonly string[], right: readonly string[]): string[] {
  return [...combineLabels(left, right), ...combineLabels(right, left)];
}

export type LabelEntry = [value: string, labels: readonly string[]];
export type LabelLookup = (label: string) => string | undefined;

/** Returns a function that finds the value of a whole label, in any spelling that folds to it. */
export function createLabelLookup(entries: LabelEntry[]): LabelLookup {
  const valuesByLabel = new Map(
    entries.flatMap(([value, labels]) => labels.map((label) => [foldLabel(label), value])),
  );
  return (label) => valuesByLabel.get(foldLabel(label));
}
