import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  allowsAlternativeBlock,
  listAnswerOptions,
  type AnswerOption,
  type KeyQuestion,
} from '@netrota/core/domain/answerKey';
import { getSubject } from '@netrota/core/domain/curriculum';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/Card';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/useTheme';
import { NumberTile } from '../NumberTile';
import {
  applyAnswerText,
  changeQuestion,
  formatAnswerText,
  setAlternativeBlock,
  type SectionEditorProps,
} from './sectionEdits';

interface AnswerRowProps {
  question: KeyQuestion;
  options: AnswerOption[];
  onChange: (answer: AnswerOption) => void;
}

function AnswerRow({
  question: { number, answer, cancellation },
  options,
  onChange,
}: AnswerRowProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const styles = useStyles();
  return (
    <Column style={styles.row}>
      <Row role="radiogroup">
        <NumberTile number={number} />
        {options.map((option) => (
          <PressableScale
            key={option}
            role="radio"
            aria-label={`${t('question', { number })}: ${option}`}
            aria-checked={option === answer}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.option, option === answer && styles.selectedOption]}>
              <AppText variant="rowTitle" color={option === answer ? 'onPrimary' : 'onSurfaceMuted'}>
                {option}
              </AppText>
            </View>
          </PressableScale>
        ))}
      </Row>
      {cancellation && (
        <AppText variant="label" color="warning" align="center">
          {t(`cancellations.${cancellation}`)}
        </AppText>
      )}
    </Column>
  );
}

export function AnswersEditor({ section, onChange }: SectionEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const styles = useStyles();
  const options = listAnswerOptions(getSubject(section.subjectId).examType);
  return (
    <>
      <TextField
        label={t('editor.answerText')}
        placeholder="ABDCA…"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={formatAnswerText(section)}
        onChangeText={(text) => onChange(applyAnswerText(section, text, options))}
        style={styles.answerText}
      />
      <CardList>
        {allowsAlternativeBlock(section.subjectId) && (
          <SwitchRow
            title={t('editor.alternativeBlock')}
            subtitle={t('editor.alternativeBlockHint')}
            value={section.hasAlternativeBlock}
            onChange={(hasBlock) => onChange(setAlternativeBlock(section, hasBlock))}
          />
        )}
        {section.questions.map((question) => (
          <AnswerRow
            key={question.number}
            question={question}
            options={options}
            onChange={(answer) => onChange(changeQuestion(section, question.number, { answer }))}
          />
        ))}
      </CardList>
    </>
  );
}

const OPTION_SIZE = 38;

const useStyles = createStyleHook((colors) => ({
  answerText: { letterSpacing: 2 },
  row: { paddingVertical: SPACING.xs },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedOption: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
