import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXAM_TYPES, type ExamType } from '@netrota/core/domain/curriculum';
import { TabHeader } from '../../components/headers/TabHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useExams } from '../../hooks/queries/useExams';
import { ExamRow } from './ExamRow';

export function ExamListScreen(): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const [examType, setExamType] = useState<ExamType>();
  const examsQuery = useExams(examType);
  const openExamForm = (): void => navigation.navigate('ExamForm', {});

  const header = (
    <>
      <TabHeader
        title={t('common:tabs.exams')}
        action={
          <IconButton variant="primary" icon={Plus} accessibilityLabel={t('create')} onPress={openExamForm} />
        }
      />
      <SegmentedControl
        options={[
          { value: undefined, label: t('common:all') },
          ...EXAM_TYPES.map((value) => ({ value, label: value })),
        ]}
        value={examType}
        onChange={setExamType}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={FileSpreadsheet}
      title={t(examType ? 'empty.typeTitle' : 'empty.title')}
      message={t('empty.message')}
      action={{ label: t('create'), icon: Plus, onPress: openExamForm }}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={examsQuery} skeleton={['rows']}>
        {(exams) => (
          <ScreenList
            items={exams}
            getKey={(exam) => exam.id}
            renderItem={(exam) => <ExamRow exam={exam} />}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
