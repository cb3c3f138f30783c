import { Stack } from '../../navigation/routes';
import { ReportCardImportScreen } from './reportCards/ReportCardImportScreen';
import { ResultImportScreen } from './results/ResultImportScreen';
import { RosterImportScreen } from './roster/RosterImportScreen';

export type ImportsParamList = {
  ResultImport: { examId?: string };
  RosterImport: undefined;
  ReportCardImport: undefined;
};

export const importsScreens = (
  <Stack.Group>
    <Stack.Screen name="ResultImport" component={ResultImportScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="ReportCardImport" component={ReportCardImportScreen} />
  </Stack.Group>
);
