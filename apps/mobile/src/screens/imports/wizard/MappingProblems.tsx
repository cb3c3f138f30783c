import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findColumnProblems,
  listUnmappedSubjectIds,
  type ColumnMapping,
  type ColumnProblem,
} from '@netrota/core/domain/columnMapping';
import { getFieldName, type ImportTarget } from '@netrota/core/domain/importFields';
import { CardList } from '../../../components/Card';
import { SubjectTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter, useLocale } from '../../../hooks/useFormatter';
import { toggleItem } from '../../../utils/toggleItem';

interface MappingProblemsProps {
  target: ImportTarget;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** Says what the mapping still needs, and lets the admin confirm each section that the file lacks. */
export function MappingProblems({ target, mapping, onChange }: MappingProblemsProps): ReactNode {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const { formatSubject } = useFormatter();
  const unmappedSubjectIds = listUnmappedSubjectIds(target, mapping.fields);

  function formatProblem(problem: ColumnProblem): string {
    if (problem.code === 'unknown_columns') return t('columns.unknown_columns', { count: problem.count });
    if ('field' in problem)
      return t(`columns.${problem.code}`, { field: getFieldName(problem.field, locale) });
    return t(`columns.${problem.code}`);
  }
  const problemTexts = [...new Set(findColumnProblems(target, mapping).map(formatProblem))];

  return (
    <>
      {problemTexts.length === 0 && <Notice tone="success" text={t('columns.complete')} />}
      {problemTexts.map((text) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
      {unmappedSubjectIds.length > 0 && (
        <>
          <SectionHeader title={t('columns.missingSections')} />
          <CardList>
            {unmappedSubjectIds.map((subjectId) => (
              <ListRow
                key={subjectId}
                title={formatSubject(subjectId)}
                subtitle={t('columns.omitSection')}
                leading={<SubjectTile subjectId={subjectId} />}
                selection={{ role: 'checkbox', isChecked: mapping.omittedSubjectIds.includes(subjectId) }}
                onPress={() =>
                  onChange({
                    ...mapping,
                    omittedSubjectIds: toggleItem(mapping.omittedSubjectIds, subjectId),
                  })
                }
              />
            ))}
          </CardList>
        </>
      )}
    </>
  );
}
