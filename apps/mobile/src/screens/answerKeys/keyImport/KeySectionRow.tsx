import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBookletB, type KeySection } from '@netrota/core/domain/answerKey';
import { SubjectTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { CancellationNotes } from '../CancellationNotes';

export function KeySectionRow({ section }: { section: KeySection }): ReactNode {
  const { t } = useTranslation(['answerKeys', 'common']);
  const { formatSubject } = useFormatter();
  return (
    <ListRow
      title={formatSubject(section.subjectId)}
      subtitle={joinDetails(
        t('common:questionCount', { count: section.questions.length }),
        t(hasBookletB(section) ? 'import.twoBooklets' : 'import.oneBooklet'),
      )}
      leading={<SubjectTile subjectId={section.subjectId} />}
    >
      <CancellationNotes questions={section.questions} />
    </ListRow>
  );
}
