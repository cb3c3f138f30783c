import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassChoice } from '@netrota/core/api/importRoster';
import { EXAM_TRACKS } from '@netrota/core/domain/curriculum';
import { getDefaultExamTrack, GRADUATE_GRADE_LEVEL } from '@netrota/core/domain/users';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import { joinDetails } from '../../../utils/joinDetails';
import { useGradeFormatter } from '../../people/classes/useGradeFormatter';
import { useItemSheet } from '../wizard/useItemSheet';

const GRADE_LEVELS = Array.from({ length: GRADUATE_GRADE_LEVEL }, (_, index) => index + 1);

function ClassChoiceForm({
  proposal,
  onApply,
}: {
  proposal: ClassChoice;
  onApply: (choice: ClassChoice) => void;
}): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const formatGrade = useGradeFormatter();
  const [choice, setChoice] = useState(proposal);
  return (
    <>
      <Field label={t('roster.gradeLevel')}>
        <ChipGroup
          isWrapping
          options={GRADE_LEVELS.map((value) => ({ value, label: formatGrade(value) }))}
          value={choice.gradeLevel}
          onChange={(gradeLevel) =>
            setChoice({ ...choice, gradeLevel, examTrack: getDefaultExamTrack(gradeLevel) })
          }
        />
      </Field>
      <Field label={t('roster.examTrack')}>
        <SegmentedControl
          options={EXAM_TRACKS.map((value) => ({ value, label: value }))}
          value={choice.examTrack}
          onChange={(examTrack) => setChoice({ ...choice, examTrack })}
        />
      </Field>
      <Button label={t('common:apply')} onPress={() => onApply(choice)} />
    </>
  );
}

/** The classes that the import will create, each with a proposed grade and track that the admin can change. */
export function NewClassList({
  classes,
  onChange,
}: {
  classes: ClassChoice[];
  onChange: (choice: ClassChoice) => void;
}): ReactNode {
  const { t } = useTranslation('imports');
  const formatGrade = useGradeFormatter();
  const { control, item: openClass, openItem } = useItemSheet<ClassChoice>();
  if (classes.length === 0) return null;

  function applyChoice(choice: ClassChoice): void {
    control.onClose();
    onChange(choice);
  }

  return (
    <>
      <SectionHeader title={t('roster.newClasses')} />
      <CardList>
        {classes.map((newClass) => (
          <ListRow
            key={newClass.name}
            title={newClass.name}
            trailing={
              <Badge
                tone="neutral"
                label={joinDetails(formatGrade(newClass.gradeLevel), newClass.examTrack)}
              />
            }
            onPress={() => openItem(newClass)}
          />
        ))}
      </CardList>
      {openClass && (
        <Sheet {...control} title={openClass.name}>
          <ClassChoiceForm key={openClass.name} proposal={openClass} onApply={applyChoice} />
        </Sheet>
      )}
    </>
  );
}
