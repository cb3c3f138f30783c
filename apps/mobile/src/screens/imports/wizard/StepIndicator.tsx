import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/useTheme';

const STEPS = ['file', 'columns', 'preview'] as const;
export type ImportStep = (typeof STEPS)[number];

interface StepIndicatorProps {
  currentStep: ImportStep;
  /** Called with a completed step that the admin returns to. */
  onChange: (step: ImportStep) => void;
}

export function StepIndicator({ currentStep, onChange }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <Row role="tablist" gap="sm" align="stretch" style={styles.steps}>
      {STEPS.map((step, index) => (
        <PressableScale
          key={step}
          role="tab"
          aria-selected={index === currentIndex}
          disabled={index > currentIndex}
          onPress={() => onChange(step)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText variant={index === currentIndex ? 'label' : 'caption'} color="onSurface">
            {`${index + 1}. ${t(`steps.${step}`)}`}
          </AppText>
        </PressableScale>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  steps: { marginTop: -SPACING.xs, marginBottom: -SPACING.xs },
  step: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACING.xs },
  bar: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.outline },
  reachedBar: { backgroundColor: colors.primary },
}));
