import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamType } from '@netrota/core/domain/curriculum';
import { calculateNet, countQuestions } from '@netrota/core/domain/net';
import { findResultProblem } from '@netrota/core/domain/resultValidation';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/forms/Field';
import { IconButton } from '../../../components/IconButton';
import { SubjectTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorCodeText } from '../../../i18n/errorText';
import { joinDetails } from '../../../utils/joinDetails';
import { CountInputs } from './CountInputs';
import { convertDraftsToCounts, type SectionDraft } from './resultDraft';
import { TopicRowsEditor } from './TopicRowsEditor';

interface SectionEditorProps {
  draft: SectionDraft;
  examType: ExamType;
  hasAutoFocus: boolean;
  onChange: (draft: SectionDraft) => void;
}

export function SectionEditor({ draft, examType, hasAutoFocus, onChange }: SectionEditorProps): ReactNode {
  const { t } = useTranslation('exams');
  const { formatNet, formatSubject } = useFormatter();
  const [areTopicsShown, setAreTopicsShown] = useState(false);
  const { subjectId, questionCount, topics } = draft;
  const name = formatSubject(subjectId);
  const counts = convertDraftsToCounts([draft]);
  const [subject] = counts.subjects;
  const problem = findResultProblem(counts, [draft]);
  // One section may be without answers; only the whole result may not.
  const errorText = problem && problem.code !== 'no_answers' ? getErrorCodeText(problem.code, problem) : null;
  const sumText = t('entry.sum', { sum: subject ? countQuestions(subject) : 0, questionCount });

  return (
    <Card gap="sm">
      <Row gap="md">
        <SubjectTile subjectId={subjectId} />
        <Column isFlexible>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption">
            {joinDetails(sumText, topics.length > 0 && t('entry.topicCount', { count: topics.length }))}
          </AppText>
        </Column>
        {subject && <AppText variant="heading">{formatNet(calculateNet(subject, examType))}</AppText>}
        <IconButton
          variant={areTopicsShown ? 'primary' : 'muted'}
          icon={ListPlus}
          accessibilityLabel={t('entry.topicRows', { subject: name })}
          onPress={() => setAreTopicsShown(!areTopicsShown)}
        />
      </Row>
      <CountInputs
        name={name}
        counts={draft.counts}
        derivedBlank={subject?.blank}
        isInvalid={errorText !== null}
        hasAutoFocus={hasAutoFocus}
        onChange={(newCounts) => onChange({ ...draft, counts: newCounts })}
      />
      {errorText !== null && <FieldError text={errorText} />}
      {areTopicsShown && (
        <TopicRowsEditor
          subjectId={subjectId}
          topics={topics}
          onChange={(newTopics) => onChange({ ...draft, topics: newTopics })}
        />
      )}
    </Card>
  );
}
