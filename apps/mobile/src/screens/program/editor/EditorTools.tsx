import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudyProgram } from '@netrota/core/api/program';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/sheets/Sheet';
import { ShortcutTile } from '../../../components/ShortcutTile';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../utils/joinDetails';
import { CopyStudentPicker } from './CopyStudentPicker';
import type { DraftTask } from './draftTasks';
import { LastWeekForm } from './LastWeekForm';
import { SuggestionForm } from './SuggestionForm';
import type { ProgramDraft } from './useProgramDraft';

interface EditorToolsProps {
  program: StudyProgram;
  draft: ProgramDraft;
  onChange: (changes: Partial<ProgramDraft>) => void;
}

export function EditorTools({ program, draft, onChange }: EditorToolsProps): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const suggestionSheet = useDisclosure();
  const lastWeekSheet = useDisclosure();
  const copySheet = useDisclosure();
  const copyCount = draft.copyStudentIds.length;
  const doneLabel = joinDetails(
    t('common:done'),
    copyCount > 0 && t('copy.studentCount', { count: copyCount }),
  );

  function applyTasks(tasks: DraftTask[]): void {
    suggestionSheet.onClose();
    lastWeekSheet.onClose();
    onChange({ tasks });
  }

  return (
    <>
      <Row gap="md" align="stretch">
        <ShortcutTile
          icon={Sparkles}
          color="violet"
          label={t('suggestion.open')}
          onPress={suggestionSheet.onOpen}
        />
        <ShortcutTile
          icon={History}
          color="blue"
          label={t('lastWeek.title')}
          onPress={lastWeekSheet.onOpen}
        />
        <ShortcutTile icon={Users} color="teal" label={t('copy.title')} onPress={copySheet.onOpen} />
      </Row>
      <Sheet {...suggestionSheet} title={t('suggestion.title')}>
        <SuggestionForm program={program} tasks={draft.tasks} onChange={applyTasks} />
      </Sheet>
      <Sheet {...lastWeekSheet} title={t('lastWeek.title')}>
        <LastWeekForm program={program} tasks={draft.tasks} onChange={applyTasks} />
      </Sheet>
      <Sheet
        {...copySheet}
        title={t('copy.title')}
        hasOwnScroll
        footer={<Button label={doneLabel} onPress={copySheet.onClose} />}
      >
        {program.classId !== null && (
          <CopyStudentPicker
            program={program}
            initialClassId={program.classId}
            studentIds={draft.copyStudentIds}
            onChange={(copyStudentIds) => onChange({ copyStudentIds })}
          />
        )}
      </Sheet>
    </>
  );
}
