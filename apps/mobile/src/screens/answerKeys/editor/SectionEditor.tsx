import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { AnswersEditor } from './AnswersEditor';
import { BookletEditor } from './BookletEditor';
import { CancellationEditor } from './CancellationEditor';
import type { SectionEditorProps } from './sectionEdits';
import { TopicsEditor } from './TopicsEditor';

const TABS = ['answers', 'topics', 'booklets', 'cancellations'] as const;
const EDITORS = {
  answers: AnswersEditor,
  topics: TopicsEditor,
  booklets: BookletEditor,
  cancellations: CancellationEditor,
};

/** Edits one property of every question at a time, as a key is copied column by column. */
export function SectionEditor(props: SectionEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const [tab, setTab] = useState<(typeof TABS)[number]>('answers');
  const Editor = EDITORS[tab];
  return (
    <>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`editor.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Editor {...props} />
    </>
  );
}
