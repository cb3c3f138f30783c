import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam, ExamParticipant } from '@netrota/core/api/exams';
import type { ResultDetail } from '@netrota/core/api/results';
import { calculateTotalNet } from '@netrota/core/domain/net';
import { findResultProblem } from '@netrota/core/domain/resultValidation';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { Column, Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useSaveResult } from '../../../hooks/queries/useExams';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorCodeText } from '../../../i18n/errorText';
import { joinDetails } from '../../../utils/joinDetails';
import { showToast } from '../../../utils/toast';
import { DeleteResultButton } from './DeleteResultButton';
import { EntryStudentCard } from './EntryStudentCard';
import { convertDraftsToCounts, createSectionDrafts, type SectionDraft } from './resultDraft';
import { SectionEditor } from './SectionEditor';

export interface ResultFormProps {
  exam: Exam;
  student: ExamParticipant;
  participants: ExamParticipant[];
  storedResult: ResultDetail | null;
  onStudentChange: (studentId: string) => void;
}

export function ResultForm({
  exam,
  student,
  participants,
  storedResult,
  onStudentChange,
}: ResultFormProps): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  const { formatSubject } = useFormatter();
  const navigation = useNavigation();
  const saveResult = useSaveResult();
  const [editedDrafts, setEditedDrafts] = useState<SectionDraft[] | null>(null);
  const { discardSheet, allowExit, confirmDiscard } = useDiscardGuard(editedDrafts !== null);

  const drafts = editedDrafts ?? createSectionDrafts(exam.sections, storedResult);
  const counts = convertDraftsToCounts(drafts);
  const laterStudents = participants.slice(participants.indexOf(student) + 1);
  const nextStudent = laterStudents.find(({ totalNet }) => totalNet === null) ?? laterStudents[0];

  function changeDraft(changedDraft: SectionDraft): void {
    setEditedDrafts(
      drafts.map((draft) => (draft.subjectId === changedDraft.subjectId ? changedDraft : draft)),
    );
  }

  function closeForm(): void {
    allowExit();
    navigation.goBack();
  }

  function submitForm(onSaved: () => void): void {
    const problem = findResultProblem(counts, exam.sections);
    if (problem) {
      showToast(
        joinDetails(
          'subjectId' in problem && formatSubject(problem.subjectId),
          getErrorCodeText(problem.code, problem),
        ),
        'error',
      );
      return;
    }
    const onSuccess = (): void => {
      showToast(t('entry.saved', { name: student.fullName }));
      onSaved();
    };
    saveResult.mutate(
      { params: { examId: exam.id, studentId: student.studentId }, body: counts },
      { onSuccess },
    );
  }

  return (
    <>
      <ScreenScroll>
        <EntryStudentCard
          student={student}
          participants={participants}
          totalNet={calculateTotalNet(counts.subjects, exam.type)}
          onStudentChange={(studentId) => confirmDiscard(() => onStudentChange(studentId))}
        />
        <AppText variant="caption">{t('entry.hint')}</AppText>
        {drafts.map((draft, index) => (
          <SectionEditor
            key={draft.subjectId}
            draft={draft}
            examType={exam.type}
            hasAutoFocus={index === 0 && !storedResult}
            onChange={changeDraft}
          />
        ))}
      </ScreenScroll>
      <ScreenFooter>
        <Row gap="sm">
          {storedResult && <DeleteResultButton examId={exam.id} student={student} onDeleted={closeForm} />}
          <Column isFlexible={!nextStudent}>
            <Button
              label={t('common:save')}
              variant={nextStudent ? 'secondary' : 'primary'}
              isBusy={saveResult.isPending && !nextStudent}
              isDisabled={saveResult.isPending}
              onPress={() => submitForm(closeForm)}
            />
          </Column>
          {nextStudent && (
            <Column isFlexible>
              <Button
                label={t('entry.saveAndNext')}
                isBusy={saveResult.isPending}
                onPress={() => submitForm(() => onStudentChange(nextStudent.studentId))}
              />
            </Column>
          )}
        </Row>
      </ScreenFooter>
      {discardSheet}
    </>
  );
}
