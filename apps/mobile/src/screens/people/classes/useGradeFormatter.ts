import { useTranslation } from 'react-i18next';
import { GRADUATE_GRADE_LEVEL } from '@netrota/core/domain/users';

export function useGradeFormatter(): (gradeLevel: number) => string {
  const { t } = useTranslation('people');
  return (gradeLevel) =>
    gradeLevel === GRADUATE_GRADE_LEVEL ? t('classes.graduate') : t('classes.grade', { gradeLevel });
}
