import { useTranslation } from 'react-i18next';
import { joinDetails } from '../utils/joinDetails';

/** Returns a formatter of the line below a student's name: `8-A · No 164`. */
export function useStudentCaption(): (student: {
  className?: string | null;
  studentNumber: string | null;
}) => string {
  const { t } = useTranslation();
  return ({ className, studentNumber }) =>
    joinDetails(className, studentNumber && t('studentNumber', { number: studentNumber }));
}
