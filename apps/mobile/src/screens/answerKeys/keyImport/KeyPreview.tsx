import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyImportOutcome, TopicChoice, UnknownTopic } from '@netrota/core/api/answerKeys';
import type { RowError } from '@netrota/core/api/importSchemas';
import type { KeySection } from '@netrota/core/domain/answerKey';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ImportPreview } from '../../../hooks/queries/useFileImport';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { FileCard } from '../../imports/wizard/FileCard';
import { RowErrorItem } from '../../imports/wizard/RowErrorItem';
import { useItemSheet } from '../../imports/wizard/useItemSheet';
import { KeyProblemNotice } from '../KeyProblemNotice';
import { needsConfirmation, RescoringSheet } from '../RescoringSheet';
import { KeySectionRow } from './KeySectionRow';
import { TopicChoiceRow, TopicChoiceSheet, type TopicDecision } from './TopicChoice';

const TABS = ['errors', 'topics', 'sections'] as const;

interface KeyPreviewProps {
  preview: ImportPreview<KeyImportOutcome>;
  isPublished: boolean;
  isBusy: boolean;
  onChangeFile: () => void;
  onImport: (topicChoices: TopicChoice[]) => void;
}

function proposeDecision(topic: UnknownTopic): TopicDecision {
  return { ...topic, topicId: topic.suggestedTopicIds[0] ?? null };
}

export function KeyPreview({
  preview: { file, outcome },
  isPublished,
  isBusy,
  onChangeFile,
  onImport,
}: KeyPreviewProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const [decisions, setDecisions] = useState(() => outcome.unknownTopics.map(proposeDecision));
  const itemsByTab = { errors: outcome.errors, topics: decisions, sections: outcome.sections };
  const tabs = TABS.filter((name) => itemsByTab[name].length > 0);
  const [tab, setTab] = useState(tabs[0] ?? 'sections');
  const topicSheet = useItemSheet<TopicDecision>();
  const rescoringSheet = useDisclosure();
  const questionCount = outcome.sections.flatMap((section) => section.questions).length;

  const importKey = (): void =>
    onImport(decisions.map(({ subjectId, name, topicId }) => ({ subjectId, name, topicId })));
  const changeDecision = (topicId: string | null): void =>
    setDecisions(
      decisions.map((decision) => (decision === topicSheet.item ? { ...decision, topicId } : decision)),
    );

  function renderItem(item: RowError | TopicDecision | KeySection): ReactNode {
    if ('code' in item) return <RowErrorItem error={item} />;
    if ('questions' in item) return <KeySectionRow section={item} />;
    return <TopicChoiceRow decision={item} onPress={() => topicSheet.openItem(item)} />;
  }

  const header = (
    <>
      <FileCard fileName={file.name} caption={t('import.readyCount', { count: questionCount })}>
        <Button variant="secondary" isCompact label={t('import.changeFile')} onPress={onChangeFile} />
      </FileCard>
      {outcome.problems.map((problem) => (
        <KeyProblemNotice key={problem.subjectId} problem={problem} />
      ))}
      {decisions.length > 0 && (
        <Notice tone="warning" text={t('import.unknownTopics', { count: decisions.length })} />
      )}
      {tabs.length > 1 && (
        <SegmentedControl
          options={tabs.map((value) => ({
            value,
            label: `${t(`import.tabs.${value}`)} (${itemsByTab[value].length})`,
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </>
  );
  return (
    <>
      <ScreenList<RowError | TopicDecision | KeySection>
        header={header}
        items={itemsByTab[tab]}
        getKey={(item) => JSON.stringify(item)}
        renderItem={renderItem}
      />
      <ScreenFooter note={outcome.problems.length > 0 ? t('import.skippedNote') : undefined}>
        <Button
          label={t('saveKey')}
          isDisabled={questionCount === 0}
          isBusy={isBusy}
          onPress={needsConfirmation(outcome) ? rescoringSheet.onOpen : importKey}
        />
      </ScreenFooter>
      {topicSheet.item && (
        <TopicChoiceSheet {...topicSheet.control} decision={topicSheet.item} onChange={changeDecision} />
      )}
      <RescoringSheet
        {...rescoringSheet}
        rescoring={outcome}
        isPublished={isPublished}
        onConfirm={importKey}
      />
    </>
  );
}
