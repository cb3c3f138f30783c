import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam, ExamParticipant } from '@netrota/core/api/exams';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ParticipantRow } from './ParticipantRow';
import { SectionAverages } from './SectionAverages';

const SEGMENTS = ['results', 'missing', 'averages'] as const;
type Segment = (typeof SEGMENTS)[number];

interface ParticipantListProps {
  exam: Exam;
  participants: ExamParticipant[];
  /** Shown above the segments. */
  children: ReactNode;
}

function selectParticipants(participants: ExamParticipant[], segment: Segment): ExamParticipant[] {
  if (segment === 'averages') return [];
  if (segment === 'missing') return participants.filter(({ totalNet }) => totalNet === null);
  return participants
    .filter(({ totalNet }) => totalNet !== null)
    .sort((left, right) => Number(right.totalNet) - Number(left.totalNet));
}

export function ParticipantList({ exam, participants, children }: ParticipantListProps): ReactNode {
  const { t } = useTranslation('exams');
  const [segment, setSegment] = useState<Segment>('results');
  const header = (
    <>
      {children}
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`detail.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'averages' && <SectionAverages sections={exam.sections} />}
    </>
  );
  const emptyText = t(segment === 'results' ? 'detail.noResults' : 'detail.noMissing');
  return (
    <ScreenList
      items={selectParticipants(participants, segment)}
      getKey={(participant) => participant.studentId}
      renderItem={(participant) => <ParticipantRow exam={exam} participant={participant} />}
      header={header}
      empty={segment === 'averages' ? undefined : <Notice text={emptyText} />}
    />
  );
}
