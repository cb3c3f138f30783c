import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import type { QuizMetadata } from '@netrota/core/api/quizSchemas';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile, SubjectTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { useQuizCaption } from './useQuizCaption';

/** The first row of a quiz's card. `trailing` replaces the chevron. */
export function QuizHeading({ quiz, trailing }: { quiz: QuizMetadata; trailing?: ReactNode }): ReactNode {
  const formatQuizCaption = useQuizCaption();
  return (
    <Row gap="md">
      {quiz.subjectId ? (
        <SubjectTile subjectId={quiz.subjectId} />
      ) : (
        <IconTile icon={ListChecks} color="violet" />
      )}
      <Column isFlexible>
        <AppText variant="rowTitle">{quiz.title}</AppText>
        <AppText variant="caption">{formatQuizCaption(quiz)}</AppText>
      </Column>
      {trailing || <Icon icon={ChevronRight} color="onSurfaceMuted" />}
    </Row>
  );
}
