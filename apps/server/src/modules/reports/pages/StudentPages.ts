import { FORMATTERS, type Formatter } from '@netrota/core/domain/formatter';
import type { Pdf } from '../pdf/renderPdf';
import { drawLetterhead } from '../pdf/shapes';
import { drawText, joinDetails, type TextOptions } from '../pdf/text';
import { CARD_GAP, COLORS, CONTENT_WIDTH, PAGE, type Box } from '../pdf/theme';
import type { ReportMetadata, ReportStudent } from '../queries';
import { REPORT_TEXTS, type ReportTexts } from './texts';

const GRADIENT_HEIGHT = 170;
const CONTENT_TOP = 114;
const CONTENT_BOTTOM = PAGE.height - 42;
const MAX_DETAIL_WIDTH = 165;
const FOOTER_Y = PAGE.height - 28;
const LEFT_EDGE = { x: PAGE.margin };
const RIGHT_EDGE = { x: PAGE.width - PAGE.margin, align: 'right' } as const;

interface PageHeader {
  student: ReportStudent;
  reportName: string;
  title: string;
  detail: string;
}

export function formatStudentDetails({ className, studentNumber }: ReportStudent): string {
  return joinDetails(className, studentNumber && `No ${studentNumber}`);
}

/** One student's pages, filled from top to bottom. Every page repeats the header, so a loose sheet has a name. */
export class StudentPages {
  readonly texts: ReportTexts;
  readonly formatter: Formatter;
  private nextY = CONTENT_TOP;

  constructor(
    readonly pdf: Pdf,
    readonly metadata: ReportMetadata,
    private readonly header: PageHeader,
  ) {
    this.texts = REPORT_TEXTS[metadata.locale];
    this.formatter = FORMATTERS[metadata.locale];
    this.addPage();
    pdf.outline.addItem(header.student.fullName);
  }

  /** Adds a page unless `minHeight` is free, and returns the free height. */
  ensureHeight(minHeight: number): number {
    if (this.nextY + minHeight > CONTENT_BOTTOM) this.addPage();
    return CONTENT_BOTTOM - this.nextY;
  }

  allocateBox(height: number): Box {
    this.ensureHeight(height);
    const box = { x: PAGE.margin, y: this.nextY, width: CONTENT_WIDTH, height };
    this.nextY += height + CARD_GAP;
    return box;
  }

  /** Call it last: a footer states the student's page count. */
  drawFooters(): void {
    const { pdf } = this;
    const { start, count } = pdf.bufferedPageRange();
    const date = this.formatter.formatDate(this.metadata.creationDate, 'long');
    const style = { y: FOOTER_Y, variant: 'caption' } as const;
    for (let pageIndex = 0; pageIndex < count; pageIndex++) {
      pdf.switchToPage(start + pageIndex);
      drawText(pdf, joinDetails('Netrota', `${this.texts.createdOn}: ${date}`), { ...LEFT_EDGE, ...style });
      drawText(pdf, `${pageIndex + 1} / ${count}`, { ...RIGHT_EDGE, ...style });
    }
  }

  private drawHeaderLine(text: string, detail: string, style: Pick<TextOptions, 'y' | 'variant'>): void {
    const detailWidth = drawText(this.pdf, detail, { ...RIGHT_EDGE, y: style.y, maxWidth: MAX_DETAIL_WIDTH });
    drawText(this.pdf, text, { ...LEFT_EDGE, ...style, maxWidth: CONTENT_WIDTH - detailWidth - CARD_GAP });
  }

  private addPage(): void {
    const { pdf } = this;
    const { student, reportName, title, detail } = this.header;
    pdf.addPage();
    const gradient = pdf.linearGradient(0, 0, 0, GRADIENT_HEIGHT);
    gradient.stop(0, COLORS.backgroundTop).stop(0.45, COLORS.highlightFill).stop(1, COLORS.surface);
    pdf.rect(0, 0, PAGE.width, GRADIENT_HEIGHT).fill(gradient);
    drawLetterhead(pdf, this.metadata.institutionName, { ...LEFT_EDGE, y: 28 }, 390);
    drawText(pdf, reportName, { ...RIGHT_EDGE, y: 39, variant: 'heading' });
    this.drawHeaderLine(student.fullName, formatStudentDetails(student), { y: 76, variant: 'title' });
    this.drawHeaderLine(title, detail, { y: 98, variant: 'heading' });
    this.nextY = CONTENT_TOP;
  }
}
