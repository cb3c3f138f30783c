import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import House from 'lucide-react-native/icons/house';
import type { ComponentType } from 'react';
import type { UserRole } from '@netrota/core/domain/users';
import type { common } from '../locales/common';
import { ExamListScreen } from '../screens/exams/ExamListScreen';
import { AdminHomeScreen } from '../screens/home/AdminHomeScreen';
import { ParentHomeScreen } from '../screens/home/ParentHomeScreen';
import { StudentHomeScreen } from '../screens/home/StudentHomeScreen';
import { TeacherHomeScreen } from '../screens/home/TeacherHomeScreen';
import { ExamsTabScreen } from '../screens/results/ExamsTabScreen';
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

export const TABS_BY_ROLE: Record<UserRole, TabDefinition[]> = {
  student: [{ ...HOME_TAB, component: StudentHomeScreen }, EXAMS_TAB],
  parent: [{ ...HOME_TAB, component: ParentHomeScreen }, EXAMS_TAB],
  teacher: [{ ...HOME_TAB, component: TeacherHomeScreen }],
  admin: [
    { ...HOME_TAB, component: AdminHomeScreen },
    { ...EXAMS_TAB, icon: FileSpreadsheet, component: ExamListScreen },
  ],
};
