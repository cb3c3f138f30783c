import { encode } from 'uqr';
import type { Pdf } from './renderPdf';
import { COLORS, type Point } from './theme';

/** The caller leaves the quiet zone of four modules around the code. */
export function drawQrCode(pdf: Pdf, content: string, { x, y }: Point, width: number): void {
  const { data: moduleRows, size } = encode(content, { ecc: 'M', border: 0 });
  pdf.save().translate(x, y);
  pdf.scale(width / size);
  for (const [rowIndex, modules] of moduleRows.entries()) {
    for (const [columnIndex, isDark] of modules.entries()) {
      if (isDark) pdf.rect(columnIndex, rowIndex, 1, 1);
    }
  }
  pdf.fill(COLORS.onSurface).restore();
}
