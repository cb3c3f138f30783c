import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOptionLetter } from '@netrota/core/domain/questions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import type { ColorName } from '../../theme/colors';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const APPEARANCES = {
  plain: { fill: 'surface', border: 'divider', letterFill: 'surfaceMuted', letter: 'onSurface' },
  selected: { fill: 'highlightFill', border: 'primary', letterFill: 'primary', letter: 'onPrimaryAccent' },
  correct: { fill: 'successFill', border: 'successFill', letterFill: 'success', letter: 'surface' },
  wrong: { fill: 'errorFill', border: 'errorFill', letterFill: 'error', letter: 'surface' },
} satisfies Record<string, Record<string, ColorName>>;

export type OptionState = keyof typeof APPEARANCES;

interface OptionRowProps {
  optionIndex: number;
  text: string;
  state: OptionState;
  /** Shown below the text. */
  children?: ReactNode;
}

export function OptionRow({ optionIndex, text, state, children }: OptionRowProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const { colors } = useTheme();
  const { fill, border, letterFill, letter } = APPEARANCES[state];
  return (
    <Column
      gap="sm"
      justify="center"
      style={[styles.option, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Row gap="md">
        <Column
          align="center"
          justify="center"
          style={[styles.letter, { backgroundColor: colors[letterFill] }]}
        >
          <AppText variant="label" color={letter} allowFontScaling={false}>
            {getOptionLetter(optionIndex)}
          </AppText>
        </Column>
        <AppText variant="system" isFlexible>
          {text}
        </AppText>
        {state === 'correct' && (
          <View accessible role="img" aria-label={t('correctAnswer')}>
            <Icon icon={Check} color="success" />
          </View>
        )}
        {state === 'wrong' && <Icon icon={X} color="error" />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
  },
  letter: { width: 28, height: 28, borderRadius: RADII.pill },
});
