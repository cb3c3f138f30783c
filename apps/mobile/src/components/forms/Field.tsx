import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useScreenReaderAlert } from '../../hooks/useScreenReaderAlert';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ text }: { text: string }): ReactNode {
  useScreenReaderAlert(text);
  return (
    <Row accessible role="alert" gap="sm">
      <Icon icon={CircleAlert} color="error" size={16} />
      <AppText variant="caption" color="error" isFlexible>
        {text}
      </AppText>
    </Row>
  );
}

/** A control with its label above it and its error or hint below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <Column gap="sm" style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

export const useFieldStyles = createStyleHook((colors) => ({
  field: { marginBottom: SPACING.xs },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
