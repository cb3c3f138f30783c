import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import { useMoveStudents } from '../../../hooks/queries/useClasses';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { showToast } from '../../../utils/toast';
import { DeactivateButton } from '../DeactivateButton';
import { useClassOptions } from '../useClassOptions';

export function SelectionFooter({
  studentIds,
  onDone,
}: {
  studentIds: string[];
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation('people');
  const classSheet = useDisclosure();
  const classOptions = useClassOptions();
  const moveStudents = useMoveStudents();
  const count = studentIds.length;

  function reportMove(): void {
    showToast(t('selection.moved', { count }));
    onDone();
  }

  return (
    <ScreenFooter>
      <Row gap="sm">
        <Column isFlexible>
          <DeactivateButton
            userIds={studentIds}
            message={t('deactivation.studentsMessage', { count })}
            onDeactivated={onDone}
          />
        </Column>
        <Column isFlexible>
          <Button
            label={t('selection.move')}
            isBusy={moveStudents.isPending}
            isDisabled={count === 0}
            onPress={classSheet.onOpen}
          />
        </Column>
      </Row>
      <SelectSheet
        {...classSheet}
        title={t('selection.moveTitle')}
        options={classOptions}
        value={null}
        onChange={(classId) =>
          moveStudents.mutate({ params: { classId }, body: { studentIds } }, { onSuccess: reportMove })
        }
      />
    </ScreenFooter>
  );
}
