import { InvalidRowError } from './rowErrors';
import type { Cell } from './table';

const FORMATTED_INTEGER = /^(\d+|[1-9]\d{0,2}(?:[., ]\d{3})+)(?:[.,]00?)?$/;
// Nine digits fit PostgreSQL's integer.
const INTEGER = /^\d{1,9}$/;
const DECIMAL = /^-?\d{1,3}([.,]\d+)?$/;

/** Turns `2.300`, `2,300` and `2300,00` into `2300`. Any other text is returned unchanged. */
export function removeIntegerFormat(text: string): string {
  return FORMATTED_INTEGER.exec(text)?.[1]?.replace(/\D/g, '') ?? text;
}

export function parseInteger(cell: Cell): number {
  const digits = removeIntegerFormat(cell.value);
  if (!INTEGER.test(digits)) throw new InvalidRowError('invalid_number', { ...cell });
  return Number(digits);
}

export function isDecimal({ value }: Cell): boolean {
  return DECIMAL.test(value);
}

/** Scores, nets and grades are below 1,000, so a comma or a point in them is always the decimal sign. */
export function parseDecimal(cell: Cell): number {
  if (!isDecimal(cell)) throw new InvalidRowError('invalid_number', { ...cell });
  return Number(cell.value.replace(',', '.'));
}
