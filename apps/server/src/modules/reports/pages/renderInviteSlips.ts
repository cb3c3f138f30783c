import { chunk } from 'es-toolkit';
import { getTurkeyDate, getTurkeyTime } from '@netrota/core/domain/dates';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import type { InviteSlip } from '../inviteSlips';
import { drawQrCode } from '../pdf/drawQrCode';
import { renderPdf, type Pdf } from '../pdf/renderPdf';
import { drawCard, drawLetterhead, drawPill } from '../pdf/shapes';
import { drawText, joinDetails } from '../pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE } from '../pdf/theme';
import type { Report } from '../queries';
import { SLIP_TEXTS } from './slipTexts';
import { formatStudentDetails } from './StudentPages';

const COLUMN_COUNT = 2;
const ROW_COUNT = 4;
const SLIP_WIDTH = CONTENT_WIDTH / COLUMN_COUNT;
const SLIP_HEIGHT = (PAGE.height - 2 * PAGE.margin) / ROW_COUNT;
const PADDING = 16;
const INNER_WIDTH = SLIP_WIDTH - 2 * PADDING;
const ROLE_BADGE = { x: SLIP_WIDTH - PADDING - 46, y: 17, width: 46, height: 15 };
const QR_CODE_WIDTH = 72;
const CODE_BOX = { x: PADDING, y: 78, width: INNER_WIDTH - QR_CODE_WIDTH - 10, height: 42 };

function formatExpiry({ expiresAt, locale }: InviteSlip): string {
  const { formatDate, formatTime } = FORMATTERS[locale];
  return `${formatDate(getTurkeyDate(expiresAt), 'long')} ${formatTime(getTurkeyTime(expiresAt))}`;
}

/** Draws one slip with its top left corner at the origin. */
function drawSlip(pdf: Pdf, institutionName: string, slip: InviteSlip): void {
  const { student } = slip;
  const isStudent = slip.role === 'student';
  const texts = SLIP_TEXTS[slip.locale === 'tr' && isStudent ? 'trInformal' : slip.locale];
  const details = isStudent
    ? formatStudentDetails(student)
    : joinDetails(`${texts.student}: ${student.fullName}`, student.className);
  const line = { x: PADDING, maxWidth: INNER_WIDTH };
  const nameLine = { x: PADDING, maxWidth: CODE_BOX.width };
  const codeLine = {
    x: CODE_BOX.x + CODE_BOX.width / 2,
    align: 'center',
    maxWidth: CODE_BOX.width - 20,
  } as const;

  drawLetterhead(pdf, institutionName, { x: PADDING, y: 14 }, 146);
  drawPill(pdf, ROLE_BADGE, isStudent ? 'highlight' : 'surfaceInverse');
  drawText(pdf, isStudent ? texts.student : texts.parent, {
    x: ROLE_BADGE.x + ROLE_BADGE.width / 2,
    y: 25,
    variant: 'badge',
    color: isStudent ? 'onSurface' : 'onInverse',
    align: 'center',
  });
  drawText(pdf, slip.fullName, { ...nameLine, y: 52, variant: 'figure' });
  drawText(pdf, details, { ...nameLine, y: 67, variant: 'caption' });
  drawCard(pdf, CODE_BOX, 'highlightFill');
  drawText(pdf, texts.codeLabel, { ...codeLine, y: CODE_BOX.y + 11, variant: 'caption' });
  drawText(pdf, slip.code, { ...codeLine, y: CODE_BOX.y + 28, variant: 'code' });
  drawQrCode(pdf, slip.activationUrl, { x: SLIP_WIDTH - PADDING - QR_CODE_WIDTH, y: 47 }, QR_CODE_WIDTH);
  texts.steps.forEach((step, index) =>
    drawText(pdf, `${index + 1}. ${step}`, { ...line, y: 134 + index * 12 }),
  );
  drawText(pdf, `${texts.warning} ${texts.expiry}: ${formatExpiry(slip)}`, {
    ...line,
    y: 176,
    variant: 'caption',
  });
}

/** Every edge runs right or down, so that the dashes of two neighbouring slips coincide. */
function drawCutLines(pdf: Pdf): void {
  pdf.lineWidth(0.5).dash(3, { space: 3 });
  for (const y of [0, SLIP_HEIGHT]) pdf.moveTo(0, y).lineTo(SLIP_WIDTH, y);
  for (const x of [0, SLIP_WIDTH]) pdf.moveTo(x, 0).lineTo(x, SLIP_HEIGHT);
  pdf.stroke(COLORS.onSurfaceMuted).undash();
}

export function renderInviteSlips({
  institutionName,
  locale,
  handouts,
}: Report<InviteSlip>): Promise<Buffer> {
  const slipsByPage = chunk(handouts, COLUMN_COUNT * ROW_COUNT);
  return renderPdf({ title: SLIP_TEXTS[locale].title, locale }, slipsByPage, (pdf, slips) => {
    pdf.addPage();
    for (const [index, slip] of slips.entries()) {
      const x = PAGE.margin + (index % COLUMN_COUNT) * SLIP_WIDTH;
      const y = PAGE.margin + Math.floor(index / COLUMN_COUNT) * SLIP_HEIGHT;
      pdf.save().translate(x, y);
      drawCutLines(pdf);
      drawSlip(pdf, institutionName, slip);
      pdf.restore();
    }
  });
}
