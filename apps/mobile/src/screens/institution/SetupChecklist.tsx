import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import School from 'lucide-react-native/icons/school';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstitutionSummary } from '@netrota/core/api/institution';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressCard } from '../../components/ProgressCard';

export function SetupChecklist({ summary }: { summary: InstitutionSummary }): ReactNode {
  const { t } = useTranslation('institution');
  const navigation = useNavigation();
  const { firstClass, hasStudents, hasSchedule, hasExams } = summary;
  const openClassForm = (): void => navigation.navigate('ClassForm', {});
  const openRosterImport = (): void => navigation.navigate('RosterImport');
  const openExamForm = (): void => navigation.navigate('ExamForm', {});

  function openSchedule(): void {
    if (firstClass)
      navigation.navigate('ScheduleEditor', { classId: firstClass.id, className: firstClass.name });
    else openClassForm();
  }

  const steps = [
    { name: 'classes', icon: School, isDone: firstClass !== null, onPress: openClassForm },
    { name: 'people', icon: Users, isDone: hasStudents, onPress: openRosterImport },
    { name: 'schedule', icon: CalendarDays, isDone: hasSchedule, onPress: openSchedule },
    { name: 'exam', icon: FileSpreadsheet, isDone: hasExams, onPress: openExamForm },
  ] as const;
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  return (
    <>
      <ProgressCard
        title={t('setup.title')}
        doneCount={steps.filter((step) => step.isDone).length}
        totalCount={steps.length}
        caption={t('setup.progressUnit', { total: steps.length })}
      />
      <CardList>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            title={t(`setup.${name}.title`)}
            subtitle={t(isDone ? 'setup.done' : `setup.${name}.hint`)}
            leading={
              isDone ? (
                <IconTile icon={Check} color="success" />
              ) : (
                <IconTile icon={icon} color={name === nextStep.name ? 'highlight' : 'neutral'} />
              )
            }
            onPress={onPress}
          />
        ))}
      </CardList>
    </>
  );
}
