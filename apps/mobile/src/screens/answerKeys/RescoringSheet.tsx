import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rescoring } from '@netrota/core/api/answerKeys';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet, type SheetControl } from '../../components/sheets/Sheet';
import { SPACING } from '../../theme/metrics';
import { ResultPreviewRow } from '../imports/results/ResultPreviewRow';

interface RescoringSheetProps extends SheetControl {
  rescoring: Rescoring;
  isPublished: boolean;
  onConfirm: () => void;
}

export function needsConfirmation({ changes, unmarkedCount }: Rescoring): boolean {
  return changes.length > 0 || unmarkedCount > 0;
}

/** Shows whose result a new key changes, before it is saved. */
export function RescoringSheet({
  rescoring,
  isPublished,
  onConfirm,
  ...control
}: RescoringSheetProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { changes, unmarkedCount } = rescoring;
  const hasChanges = changes.length > 0;

  function confirmRescoring(): void {
    // The button stays on screen during the closing animation.
    if (!control.isOpen) return;
    control.onClose();
    onConfirm();
  }

  const notices = (
    <Column gap="sm">
      {unmarkedCount > 0 && (
        <Notice tone="warning" text={t('rescoring.unmarked', { count: unmarkedCount })} />
      )}
      {hasChanges && isPublished && <Notice text={t('rescoring.notification')} />}
    </Column>
  );
  return (
    <Sheet
      {...control}
      title={hasChanges ? t('rescoring.title', { count: changes.length }) : t('rescoring.noChanges')}
      hasOwnScroll={hasChanges}
      footer={<Button label={t(hasChanges ? 'rescoring.confirm' : 'saveKey')} onPress={confirmRescoring} />}
    >
      {hasChanges ? (
        <View style={styles.list}>
          <FlashList
            data={changes}
            keyExtractor={({ student }) => student.id}
            renderItem={({ item }) => <ResultPreviewRow row={item} />}
            ListHeaderComponent={notices}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.content}
          />
        </View>
      ) : (
        notices
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { height: 520, flexShrink: 1 },
  content: { paddingHorizontal: SPACING.lg },
});
