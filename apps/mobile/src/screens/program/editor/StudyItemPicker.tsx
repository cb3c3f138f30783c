import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudyProgram } from '@netrota/core/api/program';
import { EXAM_TYPES, listExamTypes, listSubjects } from '@netrota/core/domain/curriculum';
import {
  getQualifiedSubjectName,
  getStudyItemId,
  getStudyItemName,
  type StudyItem,
} from '@netrota/core/domain/priorities';
import { ChipGroup } from '../../../components/ChipGroup';
import type { Option } from '../../../components/choice';
import { SubjectTile } from '../../../components/IconTile';
import { OptionList } from '../../../components/sheets/OptionList';
import { usePriorities } from '../../../hooks/queries/usePriorities';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter, useLocale } from '../../../hooks/useFormatter';
import { SheetListLayout } from './SheetListLayout';

interface StudyItemPickerProps {
  program: StudyProgram;
  value: StudyItem | undefined;
  onChange: (item: StudyItem) => void;
}

/** Opens on the student's priorities; a subject's chip lists all of its topics. */
export function StudyItemPicker({ program, value, onChange }: StudyItemPickerProps): ReactNode {
  const { t } = useTranslation('program');
  const { formatNet } = useFormatter();
  const locale = useLocale();
  const priorities = usePriorities(program.studentId).data?.items ?? [];
  const examTypes = program.examTrack ? listExamTypes(program.examTrack) : EXAM_TYPES;
  const chips: Option<string | null>[] = [
    ...(priorities.length > 0 ? [{ value: null, label: t('editor.priorities') }] : []),
    ...examTypes
      .flatMap(listSubjects)
      .map(({ id }) => ({ value: id, label: getQualifiedSubjectName(id, locale) })),
  ];
  const [pressedSubjectId, setPressedSubjectId] = useState<string | null>(null);
  const subjectId = pressedSubjectId ?? chips[0]?.value ?? null;
  const topics = useSubjectTopics(subjectId);
  const items: StudyItem[] = subjectId
    ? [{ subjectId, topicId: null, topicName: null }, ...topics]
    : priorities;

  function describeItem(item: StudyItem): string | undefined {
    const priority = priorities.find((candidate) => getStudyItemId(candidate) === getStudyItemId(item));
    if (priority) return t('editor.netLoss', { net: formatNet(priority.netLossPerExam) });
    return item.topicId ? undefined : t('editor.wholeSubject');
  }

  function selectItem(itemId: string): void {
    const item = items.find((candidate) => getStudyItemId(candidate) === itemId);
    if (item) onChange(item);
  }

  const options = items.map((item) => ({
    value: getStudyItemId(item),
    label: getStudyItemName(item, locale),
    description: describeItem(item),
    leading: <SubjectTile subjectId={item.subjectId} />,
  }));
  return (
    <SheetListLayout header={<ChipGroup options={chips} value={subjectId} onChange={setPressedSubjectId} />}>
      <OptionList
        key={subjectId}
        role="radio"
        options={options}
        selectedValues={value ? [getStudyItemId(value)] : []}
        onPress={selectItem}
      />
    </SheetListLayout>
  );
}
