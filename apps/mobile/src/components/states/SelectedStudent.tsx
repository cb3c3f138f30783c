import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentProfile } from '@netrota/core/api/auth';
import { useSelectedStudent } from '../../hooks/useUser';
import { Screen } from '../screen/Screen';
import { ScreenScroll } from '../screen/ScreenScroll';
import { EmptyState } from './EmptyState';

interface SelectedStudentProps {
  /** The header of the screen that a parent without a linked child sees. */
  emptyHeader: ReactNode;
  children: (student: StudentProfile) => ReactNode;
}

/** Renders a student's or parent's tab for the selected student, and resets its state when the child changes. */
export function SelectedStudent({ emptyHeader, children }: SelectedStudentProps): ReactNode {
  const { t } = useTranslation();
  const student = useSelectedStudent();
  if (student) return <Fragment key={student.id}>{children(student)}</Fragment>;
  return (
    <Screen header={emptyHeader}>
      <ScreenScroll>
        <EmptyState icon={Users} title={t('children.emptyTitle')} message={t('children.emptyMessage')} />
      </ScreenScroll>
    </Screen>
  );
}
