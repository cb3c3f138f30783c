import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FollowUp } from '@netrota/core/api/analytics';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { ChangeBadge } from '../../../components/results/ChangeBadge';
import { joinDetails } from '../../../utils/joinDetails';
import { useReasonFormatter } from './useReasonFormatter';

/** Declines share one short text, and the badge shows the largest. The student's overview explains each. */
export function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const formatReason = useReasonFormatter();
  const { studentId, fullName, className, reasons } = followUp;
  const declines = reasons.filter((reason) => reason.kind === 'decline');
  const otherReasons = reasons.filter((reason) => reason.kind !== 'decline');
  const hasDecline = declines.length > 0;
  const trailing = hasDecline ? (
    <ChangeBadge change={Math.min(...declines.map((decline) => decline.relativeChange))} />
  ) : (
    <Icon icon={ChevronRight} color="onSurfaceMuted" />
  );
  return (
    <PressableScale
      onPress={() => navigation.navigate('StudentOverview', { studentId, studentName: fullName })}
    >
      <ListRow
        title={fullName}
        subtitle={joinDetails(
          className,
          hasDecline && t('followUp.shortDecline'),
          ...otherReasons.map(formatReason),
        )}
        leading={<Avatar name={fullName} />}
        trailing={trailing}
      />
    </PressableScale>
  );
}
