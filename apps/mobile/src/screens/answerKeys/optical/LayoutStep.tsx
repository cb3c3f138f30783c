import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import type { Exam } from '@netrota/core/api/exams';
import type { KeySection } from '@netrota/core/domain/answerKey';
import { selectUsableSections } from '@netrota/core/domain/answerKeyValidation';
import { FORM_7108, getBookletSpan, readSpan, type OpticalLayout } from '@netrota/core/domain/opticalLayout';
import { Button } from '../../../components/Button';
import { Card, CardList } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { SectionHeader } from '../../../components/SectionHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useAnswerKey, useOpticalLayouts } from '../../../hooks/queries/useAnswerKeys';
import { joinDetails } from '../../../utils/joinDetails';
import { listFieldSpans } from './layoutDraft';
import { SampleLineGrid } from './SampleLineGrid';

interface LayoutStepProps {
  exam: Exam;
  sampleLines: string[];
  fileCard: ReactNode;
  isBusy: boolean;
  onConfirm: (layoutId: string) => void;
}

type LayoutChooserProps = LayoutStepProps & { layouts: OpticalLayout[]; answerKey: KeySection[] };

function formatSampleIdentity(line: string, { fields }: OpticalLayout): string {
  const spans = [fields.studentNumber, fields.fullName, getBookletSpan(fields)];
  return joinDetails(...spans.map((span) => readSpan(line, span).trim()));
}

function LayoutChooser({
  exam,
  sampleLines,
  fileCard,
  isBusy,
  onConfirm,
  layouts,
  answerKey,
}: LayoutChooserProps): ReactNode {
  const { t } = useTranslation(['answerKeys', 'imports']);
  const navigation = useNavigation();
  const [layoutId, setLayoutId] = useState<string>();
  const layout = layouts.find(({ id }) => id === layoutId) ?? layouts[0];
  const [line = ''] = sampleLines;

  /** A new layout gets its id here, so that it is the selected one as soon as it is saved. */
  function openEditor(editedLayout?: OpticalLayout): void {
    const editedId = editedLayout?.id ?? generateUuid();
    setLayoutId(editedId);
    navigation.navigate('OpticalLayout', {
      exam,
      answerKey,
      sampleLines,
      layoutId: editedId,
      layout: editedLayout,
    });
  }

  const isEditable = layout && layout.id !== FORM_7108.id;
  return (
    <>
      <ScreenScroll>
        {fileCard}
        {answerKey.length < exam.sections.length && (
          <Notice
            tone="warning"
            text={t('layout.keyMissing')}
            onPress={() => navigation.navigate('AnswerKey', { examId: exam.id })}
          />
        )}
        <SectionHeader
          title={t('layout.choose')}
          action={isEditable ? { label: t('layout.edit'), onPress: () => openEditor(layout) } : undefined}
        />
        <CardList>
          {layouts.map((option) => (
            <ListRow
              key={option.id}
              title={option.name}
              subtitle={formatSampleIdentity(line, option)}
              selection={{ role: 'radio', isChecked: option === layout }}
              onPress={() => setLayoutId(option.id)}
            />
          ))}
          <ListRow title={t('layout.add')} leading={<Icon icon={Plus} />} onPress={() => openEditor()} />
        </CardList>
        <SectionHeader title={t('layout.sampleLine')} />
        <Card>
          <SampleLineGrid
            line={line}
            spans={layout ? listFieldSpans(layout.fields, exam.sections, answerKey) : []}
          />
        </Card>
      </ScreenScroll>
      <ScreenFooter note={t('layout.privacyNote')}>
        <Button
          label={t('imports:columns.confirm')}
          isDisabled={!layout || answerKey.length === 0}
          isBusy={isBusy}
          onPress={() => layout && onConfirm(layout.id)}
        />
      </ScreenFooter>
    </>
  );
}

/** The second step of an optical import, in which the admin says which form was scanned. */
export function LayoutStep(props: LayoutStepProps): ReactNode {
  const { exam } = props;
  const keyQuery = useAnswerKey(exam.id);
  const layoutsQuery = useOpticalLayouts();
  return (
    <QueryView query={keyQuery} skeleton={['rows', 'chart']}>
      {({ sections }) => (
        <QueryView query={layoutsQuery} skeleton={['rows', 'chart']}>
          {({ items }) => (
            <LayoutChooser
              {...props}
              layouts={items.filter(({ examType }) => examType === exam.type)}
              answerKey={selectUsableSections(sections, exam.sections)}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
