import type { RosterEntry } from '@netrota/core/api/schoolLessons';
import { ROLL_CALL_MARKS, type AttendanceMark } from '@netrota/core/domain/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStudentCaption } from '../../../hooks/useStudentCaption';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { MARK_TONES } from '../attendanceAppearance';
import { MarkBadge } from '../MarkBadge';
import type { MarkDraft } from './markDraft';

interface RosterRowProps {
  entry: RosterEntry;
  draft: MarkDraft;
  /** Empty for a read-only roster. */
  allowedMarks: readonly AttendanceMark[];
}

function MarkSelector({ entry, draft, allowedMarks }: RosterRowProps): ReactNode {
  const { t } = useTranslation('school');
  const { colors } = useTheme();
  const selectedMark = useStore(draft, (marks) => marks[entry.studentId] ?? entry.mark);
  return (
    <Row role="radiogroup" gap="xs">
      {allowedMarks.map((mark) => {
        const isSelected = mark === selectedMark;
        return (
          <PressableScale
            key={mark}
            role="radio"
            aria-label={`${entry.fullName}: ${t(`marks.${mark}`)}`}
            aria-checked={isSelected}
            onPress={() => draft.setState({ [entry.studentId]: mark })}
            style={[styles.mark, { backgroundColor: colors[isSelected ? MARK_TONES[mark] : 'surfaceMuted'] }]}
          >
            <AppText variant="label" color={isSelected ? 'surface' : 'onSurfaceMuted'}>
              {t(`shortMarks.${mark}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

export function RosterRow(props: RosterRowProps): ReactNode {
  const { entry, allowedMarks } = props;
  const formatCaption = useStudentCaption();
  const isCompact = useIsCompactLayout();
  const hasAvatar = !isCompact && allowedMarks.length <= ROLL_CALL_MARKS.length;
  return (
    <Row gap="sm" isWrapping style={styles.row}>
      {hasAvatar && <Avatar name={entry.fullName} />}
      <Column isFlexible style={styles.name}>
        <AppText variant="rowTitle">{entry.fullName}</AppText>
        {entry.studentNumber ? <AppText variant="caption">{formatCaption(entry)}</AppText> : null}
      </Column>
      {allowedMarks.length > 0 ? <MarkSelector {...props} /> : <MarkBadge mark={entry.mark} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm, paddingVertical: SPACING.sm },
  // With less space than this, the marks wrap below the name.
  name: { minWidth: 96 },
  mark: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
