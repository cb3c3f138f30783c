import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/choice';
import { useClasses } from '../../hooks/queries/useClasses';
import { joinDetails } from '../../utils/joinDetails';

export function useClassOptions(): Option<string>[] {
  const { t } = useTranslation('people');
  const classes = useClasses().data?.items ?? [];
  return classes.map(({ id, name, examTrack, studentCount }) => ({
    value: id,
    label: name,
    description: joinDetails(examTrack, t('classes.studentCount', { count: studentCount })),
  }));
}
