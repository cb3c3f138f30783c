import type { BatchSummary } from '@netrota/core/api/schoolAttendance';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';
import { useOpenLesson } from '../useOpenLesson';

interface BatchActionsProps {
  summary: BatchSummary;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function BatchActions({ summary, isApproving, onApprove, onReject }: BatchActionsProps): ReactNode {
  const { t } = useTranslation('school');
  const { formatLessonDate, formatLessonTitle } = useLessonFormatter();
  const openLesson = useOpenLesson();
  const lessonName = joinDetails(formatLessonTitle(summary), formatLessonDate(summary));
  const createLabelProps = (label: string): Pick<ButtonProps, 'label' | 'accessibilityLabel'> => ({
    label,
    accessibilityLabel: `${label}: ${lessonName}`,
  });
  return (
    <Row gap="sm" style={styles.actions}>
      <IconButton
        variant="muted"
        icon={ClipboardList}
        accessibilityLabel={`${t('approvals.open')}: ${lessonName}`}
        onPress={() => openLesson(summary)}
      />
      <Column isFlexible>
        <Button
          {...createLabelProps(t('approvals.reject'))}
          variant="secondary"
          isCompact
          onPress={onReject}
        />
      </Column>
      <Column isFlexible>
        <Button
          {...createLabelProps(t('approvals.approve'))}
          variant="accent"
          icon={Check}
          isCompact
          isBusy={isApproving}
          onPress={onApprove}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.xs } });
