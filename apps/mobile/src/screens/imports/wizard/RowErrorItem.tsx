import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RowError } from '@netrota/core/api/importSchemas';
import { getFieldName } from '@netrota/core/domain/importFields';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useFormatter, useLocale } from '../../../hooks/useFormatter';

/** The cell, counts or student that the error concerns. */
function useErrorDetail({ code, details }: RowError): string {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const { formatSubject } = useFormatter();
  const subject = details.subjectId ? formatSubject(String(details.subjectId)) : '';
  if (code === 'count_mismatch') {
    const counts = [details.correct, details.wrong, details.blank].map(Number);
    const sum = `${counts.join(' + ')} = ${counts.reduce((total, count) => total + count)}`;
    return t('preview.countDetail', { subject, sum, questionCount: details.questionCount });
  }
  if (code === 'too_many_cells') return t('preview.extraCellDetail');
  if (details.fullName) return t('preview.registeredName', { fullName: details.fullName });
  const label = details.field ? getFieldName(String(details.field), locale) : (details.column ?? subject);
  return [label, details.value && `“${details.value}”`].filter(Boolean).join(': ');
}

export function RowErrorItem({ error, onAssign }: { error: RowError; onAssign?: () => void }): ReactNode {
  const { t } = useTranslation('imports');
  const detail = useErrorDetail(error);
  const isAssignable = error.suggestedStudentIds !== undefined;
  const lineBadge = (
    <Column style={styles.badge}>
      <Badge tone="error" label={t('preview.line', { number: error.lineNumber })} />
    </Column>
  );
  return (
    <ListRow
      title={t(`rowErrors.${error.code}`)}
      subtitle={error.studentLabel}
      leading={lineBadge}
      onPress={isAssignable ? onAssign : undefined}
    >
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {isAssignable && (
        <AppText variant="label" style={styles.link}>
          {t('preview.assignStudent')}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  link: { textDecorationLine: 'underline' },
});
