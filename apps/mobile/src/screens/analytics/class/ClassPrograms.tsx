import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassProgram } from '@netrota/core/api/program';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { StackedBar } from '../../../components/charts/Bars';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressCard } from '../../../components/ProgressCard';
import { ScreenList } from '../../../components/screen/ScreenList';
import { QueryView } from '../../../components/states/QueryView';
import { useClassPrograms } from '../../../hooks/queries/useProgram';
import { joinDetails } from '../../../utils/joinDetails';

function CompletionBar({ taskCount, doneCount, missedCount }: ClassProgram): ReactNode {
  const { t } = useTranslation('analytics');
  return (
    <Column gap="xs">
      <AppText variant="caption">
        {joinDetails(
          t('programs.completion', { doneCount, taskCount }),
          missedCount > 0 && t('programs.missed', { count: missedCount }),
        )}
      </AppText>
      <StackedBar
        height={6}
        segments={[
          { value: doneCount, color: 'successBar' },
          { value: missedCount, color: 'errorBar' },
          { value: taskCount - doneCount - missedCount, color: 'neutralBar' },
        ]}
      />
    </Column>
  );
}

function ProgramRow({ program, weekStart }: { program: ClassProgram; weekStart: string }): ReactNode {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const hasProgram = program.taskCount > 0;
  const params = { studentId: program.studentId, studentName: program.fullName, weekStart };
  return (
    <ListRow
      title={program.fullName}
      leading={<Avatar name={program.fullName} />}
      onPress={() => navigation.navigate(hasProgram ? 'StudentProgram' : 'ProgramEditor', params)}
    >
      {hasProgram ? (
        <CompletionBar {...program} />
      ) : (
        <Row>
          <Badge tone="warning" label={t('programs.none')} />
        </Row>
      )}
    </ListRow>
  );
}

/** Each student's completion of a week. Students without a program are first, and open the editor. */
export function ClassPrograms({ classId, weekStart }: { classId: string; weekStart: string }): ReactNode {
  const { t } = useTranslation('analytics');
  const programsQuery = useClassPrograms(classId, weekStart);

  function renderList({ items }: { items: ClassProgram[] }): ReactNode {
    const missingPrograms = items.filter((program) => program.taskCount === 0);
    const savedPrograms = items.filter((program) => program.taskCount > 0);
    return (
      <ScreenList
        header={
          <ProgressCard
            doneCount={savedPrograms.length}
            totalCount={items.length}
            caption={t('programs.summary', { count: items.length })}
          />
        }
        items={[...missingPrograms, ...savedPrograms]}
        getKey={(program) => program.studentId}
        renderItem={(program) => <ProgramRow program={program} weekStart={weekStart} />}
      />
    );
  }

  return (
    <QueryView query={programsQuery} skeleton={['summary', 'rows']}>
      {renderList}
    </QueryView>
  );
}
