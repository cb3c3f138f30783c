import type { ReportCard, ReportCardList } from '@netrota/core/api/reportCards';
import { Stack } from '../../navigation/routes';
import { EditReportCardScreen } from './EditReportCardScreen';
import { NewReportCardScreen } from './NewReportCardScreen';
import { ReportCardsScreen } from './ReportCardsScreen';

export type StudentParams = { studentId: string; studentName?: string };

export type ReportCardsParamList = {
  /** Shows the card of `termId`, or else the latest. */
  ReportCards: StudentParams & { termId?: string };
  NewReportCard: StudentParams & { existingCards: ReportCardList };
  EditReportCard: StudentParams & { card: ReportCard };
};

export const reportCardsScreens = (
  <Stack.Group>
    <Stack.Screen name="ReportCards" component={ReportCardsScreen} />
    <Stack.Screen name="NewReportCard" component={NewReportCardScreen} />
    <Stack.Screen name="EditReportCard" component={EditReportCardScreen} />
  </Stack.Group>
);
