import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassChoice, RosterPreview } from '@netrota/core/api/importRoster';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Notice } from '../../../components/Notice';
import { useRosterImport, useRosterTemplate } from '../../../hooks/queries/useImports';
import type { ScreenProps } from '../../../navigation/routes';
import { createWorkbookName } from '../createWorkbookName';
import { ImportWizard } from '../wizard/ImportWizard';
import { StudentRow, type PreviewRowProps } from '../wizard/StudentRow';
import { NewClassList } from './NewClassList';

const STATUS_TONES = { created: 'success', updated: 'warning', unchanged: 'neutral' } as const;

function RosterPreviewRow({ row }: PreviewRowProps<RosterPreview>): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <StudentRow
      row={row}
      trailing={<Badge tone={STATUS_TONES[row.status]} label={t(`roster.statuses.${row.status}`)} />}
    >
      {row.parentNames.length > 0 && (
        <AppText variant="caption">{t('roster.parents', { names: row.parentNames.join(', ') })}</AppText>
      )}
    </StudentRow>
  );
}

export function RosterImportScreen({ navigation }: ScreenProps<'RosterImport'>): ReactNode {
  const { t } = useTranslation('imports');
  const fileImport = useRosterImport();
  const template = useRosterTemplate();
  const { preview, changeOptions } = fileImport;
  const fileName = createWorkbookName(t('roster.fileName'), t('file.template'));

  function changeClass(choice: ClassChoice): void {
    const otherChoices = preview?.options.classes?.filter(({ name }) => name !== choice.name) ?? [];
    changeOptions({ ...preview?.options, classes: [...otherChoices, choice] });
  }

  return (
    <ImportWizard
      target={{ kind: 'roster' }}
      fileImport={fileImport}
      template={{ isBusy: template.isPending, onPress: () => template.mutate({ fileName }) }}
      RowComponent={RosterPreviewRow}
      note={t('roster.note')}
      onImported={() => navigation.popTo('Main', { screen: 'Tabs', params: { screen: 'People' } })}
    >
      {preview && (
        <>
          <Notice
            text={t('roster.newAccounts', {
              studentCount: preview.outcome.newStudentCount,
              parentCount: preview.outcome.newParentCount,
            })}
          />
          <NewClassList classes={preview.outcome.newClasses} onChange={changeClass} />
        </>
      )}
    </ImportWizard>
  );
}
