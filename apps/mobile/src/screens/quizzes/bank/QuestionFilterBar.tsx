import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuestionFilter } from '@netrota/core/api/quizQuestions';
import type { ChoiceProps } from '../../../components/choice';
import { SearchField } from '../../../components/forms/SearchField';
import { PillButton } from '../../../components/headers/PillButton';
import { Column, Row } from '../../../components/Layout';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCurriculumOptions } from './useCurriculumOptions';

interface FilterPillProps extends ChoiceProps<string | undefined> {
  title: string;
  /** The label of the choice that removes the filter. */
  allLabel: string;
}

function FilterPill({ title, allLabel, options, value, onChange }: FilterPillProps): ReactNode {
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <View style={styles.pill}>
      <PillButton label={label} accessibilityLabel={`${title}: ${label}`} onPress={sheet.onOpen} />
      <SelectSheet
        {...sheet}
        title={title}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

interface QuestionFilterBarProps {
  filter: QuestionFilter;
  onChange: (filter: QuestionFilter) => void;
}

export function QuestionFilterBar({ filter, onChange }: QuestionFilterBarProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const { subjectOptions, topicOptions } = useCurriculumOptions(filter.subjectId);
  return (
    <Column gap="sm">
      <SearchField
        value={filter.search ?? ''}
        placeholder={t('bank.search')}
        onChangeText={(search) => onChange({ ...filter, search: search || undefined })}
      />
      <Row gap="sm">
        <FilterPill
          title={t('question.subject')}
          allLabel={t('bank.allSubjects')}
          options={subjectOptions}
          value={filter.subjectId}
          onChange={(subjectId) => onChange({ search: filter.search, subjectId })}
        />
        {filter.subjectId !== undefined && (
          <FilterPill
            title={t('question.topic')}
            allLabel={t('bank.allTopics')}
            options={topicOptions}
            value={filter.topicId}
            onChange={(topicId) => onChange({ ...filter, topicId })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ pill: { flexShrink: 1 } });
