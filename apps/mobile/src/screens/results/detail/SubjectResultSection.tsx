import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnsweredSection } from '@netrota/core/api/answerSheets';
import type { SubjectResult, TopicResult } from '@netrota/core/api/results';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ICON_TILE_SIZE, SubjectTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { AnswerBar } from '../../../components/results/AnswerBar';
import { RateBadge } from '../../../components/results/RateBadge';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { StudentAnswerGrid } from '../../answerKeys/StudentAnswerGrid';

interface SubjectResultSectionProps {
  subject: SubjectResult;
  topics: TopicResult[];
  /** Set if the subject was scored from an answer sheet. */
  answeredSection?: AnsweredSection;
  onTopicPress: (topic: TopicResult) => void;
}

function SubjectRow({ subject, indicator }: { subject: SubjectResult; indicator?: ReactNode }): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet, formatSubject } = useFormatter();
  const { classAverageNet, generalAverageNet } = subject;
  return (
    <Row gap="md" style={styles.subject}>
      <SubjectTile subjectId={subject.subjectId} />
      <Column isFlexible gap="xs">
        <Row gap="xs">
          <AppText variant="rowTitle">{formatSubject(subject.subjectId)}</AppText>
          {indicator}
          <AppText variant="heading" align="right" style={styles.net}>
            {formatNet(subject.net)}
          </AppText>
        </Row>
        <AnswerBar counts={subject} />
        <Row justify="space-between" isWrapping>
          <AppText variant="caption">{t('counts', { ...subject })}</AppText>
          <AppText variant="caption">
            {joinDetails(
              classAverageNet !== null && t('classAverageValue', { net: formatNet(classAverageNet) }),
              generalAverageNet !== null && t('generalAverageValue', { net: formatNet(generalAverageNet) }),
            )}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

/** A subject's counts and net. Pressing it shows or hides its topic rows and answers. */
export function SubjectResultSection({
  subject,
  topics,
  answeredSection,
  onTopicPress,
}: SubjectResultSectionProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatTopic } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (topics.length === 0 && !answeredSection) return <SubjectRow subject={subject} />;
  return (
    <View>
      <PressableScale aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <SubjectRow
          subject={subject}
          indicator={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="onSurfaceMuted" size={16} />}
        />
      </PressableScale>
      {isExpanded &&
        sortBySuccessRate(topics).map((topic) => (
          <PressableScale key={topic.topicId} onPress={() => onTopicPress(topic)} style={styles.topic}>
            <AppText variant="label" isFlexible>
              {formatTopic(topic)}
            </AppText>
            <AppText variant="caption">{t('shortCounts', { ...topic })}</AppText>
            <RateBadge percent={calculateSuccessPercent(topic)} />
          </PressableScale>
        ))}
      {isExpanded && answeredSection && <StudentAnswerGrid section={answeredSection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { paddingVertical: SPACING.md },
  net: { flexGrow: 1, flexShrink: 0 },
  topic: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: ICON_TILE_SIZE + SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
