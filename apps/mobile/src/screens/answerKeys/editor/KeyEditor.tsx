import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { findBySubject, type KeySection } from '@netrota/core/domain/answerKey';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { usePreviewAnswerKey, useSaveAnswerKey } from '../../../hooks/queries/useAnswerKeys';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { showToast } from '../../../utils/toast';
import { KeyProblemNotice } from '../KeyProblemNotice';
import { needsConfirmation, RescoringSheet } from '../RescoringSheet';
import { SectionEditor } from './SectionEditor';
import { useKeyDraft } from './useKeyDraft';

export function KeyEditor({ exam, storedKey }: { exam: Exam; storedKey: KeySection[] }): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatSubject } = useFormatter();
  const navigation = useNavigation();
  const draft = useKeyDraft(exam, storedKey);
  const [subjectId, setSubjectId] = useState('');
  const [showsProblem, setShowsProblem] = useState(false);
  const { discardSheet, allowExit, confirmDiscard } = useDiscardGuard(draft.isDirty);
  const rescoringSheet = useDisclosure();
  const preview = usePreviewAnswerKey();
  const save = useSaveAnswerKey();
  const section = findBySubject(draft.sections, subjectId) ?? draft.sections[0];
  const request = { params: { examId: exam.id }, body: { sections: draft.startedSections } };

  function closeEditor(): void {
    allowExit();
    showToast(t('saved'));
    navigation.goBack();
  }
  const saveKey = (): void => save.mutate(request, { onSuccess: closeEditor });

  function previewKey(): void {
    setShowsProblem(draft.problem !== null);
    if (draft.problem) return setSubjectId(draft.problem.subjectId);
    preview.mutate(
      { ...request, query: { dryRun: 'true' } },
      { onSuccess: (rescoring) => (needsConfirmation(rescoring) ? rescoringSheet.onOpen() : saveKey()) },
    );
  }

  const subjectOptions = draft.sections.map(({ subjectId: value, questions }) => {
    const answeredCount = questions.filter(({ answer, cancellation }) => answer ?? cancellation).length;
    return { value, label: `${formatSubject(value)} ${answeredCount}/${questions.length}` };
  });
  return (
    <>
      <ScreenScroll>
        <CardList>
          <ListRow
            title={t('editor.import')}
            subtitle={t('editor.importHint')}
            leading={<IconTile icon={FileUp} color="blue" />}
            onPress={() => confirmDiscard(() => navigation.navigate('AnswerKeyImport', { exam }))}
          />
        </CardList>
        <ChipGroup options={subjectOptions} value={section?.subjectId ?? null} onChange={setSubjectId} />
        {section && <SectionEditor section={section} onChange={draft.changeSection} />}
      </ScreenScroll>
      <ScreenFooter note={exam.published ? undefined : t('hiddenNote')}>
        {showsProblem && draft.problem && <KeyProblemNotice problem={draft.problem} />}
        <Button label={t('saveKey')} isBusy={preview.isPending || save.isPending} onPress={previewKey} />
      </ScreenFooter>
      {preview.data && (
        <RescoringSheet
          {...rescoringSheet}
          rescoring={preview.data}
          isPublished={exam.published}
          onConfirm={saveKey}
        />
      )}
      {discardSheet}
    </>
  );
}
