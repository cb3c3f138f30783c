import { getSubject } from '@netrota/core/domain/curriculum';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';

/** Returns a formatter of `TYT · Matematik`: several exam types have a subject of the same name. */
export function useSubjectLabelFormatter(): (subjectId: string) => string {
  const { formatSubject } = useFormatter();
  return (subjectId) => joinDetails(getSubject(subjectId).examType, formatSubject(subjectId));
}
