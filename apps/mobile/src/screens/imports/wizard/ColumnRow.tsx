import ArrowRight from 'lucide-react-native/icons/arrow-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFieldName, IGNORED_FIELD } from '@netrota/core/domain/importFields';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../hooks/useFormatter';

const APPEARANCES = {
  unknown: { icon: TriangleAlert, color: 'error' },
  ignored: { icon: EyeOff, color: 'onSurfaceMuted' },
  mapped: { icon: ArrowRight, color: 'success' },
} as const;

export function getColumnStatus(field: string | null): keyof typeof APPEARANCES {
  if (field === null) return 'unknown';
  return field === IGNORED_FIELD ? 'ignored' : 'mapped';
}

interface ColumnRowProps {
  label: string;
  sample: string;
  field: string | null;
  onPress: () => void;
}

export function ColumnRow({ label, sample, field, onPress }: ColumnRowProps): ReactNode {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const appearance = APPEARANCES[getColumnStatus(field)];
  const sampleText = (
    <AppText variant="caption" numberOfLines={1} style={styles.sample}>
      {sample}
    </AppText>
  );
  return (
    <ListRow title={label} trailing={sampleText} onPress={onPress}>
      <Row gap="xs">
        <Icon {...appearance} size={14} />
        <AppText variant="label" color={appearance.color}>
          {field === null ? t('columns.selectField') : getFieldName(field, locale)}
        </AppText>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ sample: { maxWidth: '32%' } });
