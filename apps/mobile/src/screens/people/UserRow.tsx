import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserStatus, UserSummary } from '@netrota/core/api/people';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useStudentCaption } from '../../hooks/useStudentCaption';
import type { Tone } from '../../theme/colors';
import { joinDetails } from '../../utils/joinDetails';

const STATUS_TONES: Record<UserStatus, Tone> = {
  active: 'success',
  pending: 'warning',
  deactivated: 'neutral',
};

/** `Öğrenci · 8-A · No 164`, or a parent's role and children. */
export function useUserCaption(user: UserSummary): string {
  const { t } = useTranslation();
  const formatStudentCaption = useStudentCaption();
  const roleName = t(`roles.${user.isGuidance ? 'guidanceTeacher' : user.role}`);
  return joinDetails(roleName, formatStudentCaption(user), user.childNames.join(', '));
}

export function UserStatusBadge({ status }: { status: UserStatus }): ReactNode {
  const { t } = useTranslation('people');
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

interface UserRowProps {
  user: UserSummary;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function UserRow({ user, onPress, isChecked }: UserRowProps): ReactNode {
  return (
    <ListRow
      title={user.fullName}
      subtitle={useUserCaption(user)}
      leading={<Avatar name={user.fullName} />}
      badge={user.status !== 'active' && <UserStatusBadge status={user.status} />}
      selection={isChecked === undefined ? undefined : { role: 'checkbox', isChecked }}
      onPress={onPress}
    />
  );
}
