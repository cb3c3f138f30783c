import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { useAnswerKeyImport, useAnswerKeyTemplate } from '../../../hooks/queries/useAnswerKeys';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../utils/toast';
import { createWorkbookName } from '../../imports/createWorkbookName';
import { FileStep } from '../../imports/wizard/FileStep';
import { KeyPreview } from './KeyPreview';

export function AnswerKeyImportScreen({ route, navigation }: ScreenProps<'AnswerKeyImport'>): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { exam } = route.params;
  const fileImport = useAnswerKeyImport(exam.id);
  const template = useAnswerKeyTemplate();
  const [showsPreview, setShowsPreview] = useState(false);
  const { discardSheet, allowExit } = useDiscardGuard(showsPreview);

  const shareTemplate = (): void =>
    template.mutate({ params: { examId: exam.id }, fileName: createWorkbookName(exam.title, t('title')) });

  function finishImport(): void {
    allowExit();
    showToast(t('saved'));
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={t('import.title')} subtitle={exam.title} />}>
      {showsPreview && fileImport.preview ? (
        <KeyPreview
          preview={fileImport.preview}
          isPublished={exam.published}
          isBusy={fileImport.isBusy}
          onChangeFile={() => setShowsPreview(false)}
          onImport={(topicChoices) => fileImport.importFile(finishImport, { topicChoices })}
        />
      ) : (
        <FileStep
          kind="answerKey"
          fileImport={fileImport}
          template={{ isBusy: template.isPending, onPress: shareTemplate }}
          onPreviewed={() => setShowsPreview(true)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
