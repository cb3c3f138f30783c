import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import School from 'lucide-react-native/icons/school';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { UserRole } from '@netrota/core/domain/users';
import type { common } from '../locales/common';
import { ClassListScreen } from '../screens/analytics/ClassListScreen';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { ExamListScreen } from '../screens/exams/ExamListScreen';
import { AdminHomeScreen } from '../screens/home/AdminHomeScreen';
import { ParentHomeScreen } from '../screens/home/ParentHomeScreen';
import { StudentHomeScreen } from '../screens/home/StudentHomeScreen';
import { TeacherHomeScreen } from '../screens/home/TeacherHomeScreen';
import { InstitutionScreen } from '../screens/institution/InstitutionScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { ProgramTabScreen } from '../screens/program/ProgramTabScreen';
import { QuestionBankScreen } from '../screens/quizzes/QuestionBankScreen';
import { QuizListScreen } from '../screens/quizzes/QuizListScreen';
import { ExamsTabScreen } from '../screens/results/ExamsTabScreen';
import { ApprovalsScreen } from '../screens/school/ApprovalsScreen';
import { SchoolScreen } from '../screens/school/SchoolScreen';
import { TeacherScheduleScreen } from '../screens/school/TeacherScheduleScreen';
import type { TabParamList } from './routes';

export interface TabDefinition {
  name: keyof TabParamList;
  labelKey: keyof typeof common.tr.tabs;
  icon: LucideIcon;
  component: ComponentType;
}

const HOME_TAB = { name: 'Home', labelKey: 'home', icon: House } as const;
const EXAMS_TAB: TabDefinition = {
  name: 'Exams',
  labelKey: 'exams',
  icon: ChartLine,
  component: ExamsTabScreen,
};
const PROGRAM_TAB: TabDefinition = {
  name: 'Program',
  labelKey: 'program',
  icon: CalendarCheck,
  component: ProgramTabScreen,
};
const SCHOOL_TAB: TabDefinition = {
  name: 'School',
  labelKey: 'school',
  icon: School,
  component: SchoolScreen,
};

export const TABS_BY_ROLE: Record<UserRole, TabDefinition[]> = {
  student: [
    { ...HOME_TAB, component: StudentHomeScreen },
    EXAMS_TAB,
    PROGRAM_TAB,
    { name: 'Coach', labelKey: 'coach', icon: Sparkles, component: CoachScreen },
    SCHOOL_TAB,
  ],
  parent: [{ ...HOME_TAB, component: ParentHomeScreen }, EXAMS_TAB, PROGRAM_TAB, SCHOOL_TAB],
  teacher: [
    { ...HOME_TAB, component: TeacherHomeScreen },
    { name: 'Schedule', labelKey: 'schedule', icon: CalendarDays, component: TeacherScheduleScreen },
    { name: 'Classes', labelKey: 'classes', icon: Users, component: ClassListScreen },
    { name: 'Questions', labelKey: 'questions', icon: Library, component: QuestionBankScreen },
    { name: 'Quizzes', labelKey: 'quizzes', icon: ListChecks, component: QuizListScreen },
  ],
  admin: [
    { ...HOME_TAB, component: AdminHomeScreen },
    { name: 'People', labelKey: 'people', icon: Users, component: PeopleScreen },
    { ...EXAMS_TAB, icon: FileSpreadsheet, component: ExamListScreen },
    { name: 'Approvals', labelKey: 'approvals', icon: ClipboardCheck, component: ApprovalsScreen },
    { name: 'Institution', labelKey: 'institution', icon: Building2, component: InstitutionScreen },
  ],
};
