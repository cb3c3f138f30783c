import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@netrota/core/api/people';
import { Avatar } from '../../components/Avatar';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useStudentCaption } from '../../hooks/useStudentCaption';
import { joinDetails } from '../../utils/joinDetails';
import { formatPhone } from './formatPhone';

interface LinkedUserListProps {
  role: 'student' | 'parent';
  users: UserSummary[];
  isBusy?: boolean;
  onAdd: () => void;
  onRemove: (user: UserSummary) => void;
  onOpen?: (user: UserSummary) => void;
}

/** A parent's children or a student's parents, with a row that adds one. */
export function LinkedUserList({
  role,
  users,
  isBusy,
  onAdd,
  onRemove,
  onOpen,
}: LinkedUserListProps): ReactNode {
  const { t } = useTranslation('people');
  const formatStudentCaption = useStudentCaption();

  function formatCaption(user: UserSummary): string {
    const contact = user.phone ? formatPhone(user.phone) : user.email;
    return joinDetails(
      role === 'student' ? formatStudentCaption(user) : contact,
      user.status !== 'active' && t(`statuses.${user.status}`),
    );
  }

  return (
    <CardList>
      {users.map((user) => (
        <Row key={user.id} gap="sm">
          <Column isFlexible>
            <ListRow
              title={user.fullName}
              subtitle={formatCaption(user)}
              leading={<Avatar name={user.fullName} />}
              onPress={onOpen && (() => onOpen(user))}
            />
          </Column>
          <IconButton
            variant="muted"
            icon={Unlink}
            accessibilityLabel={t('links.unlinkLabel', { name: user.fullName })}
            isDisabled={isBusy}
            onPress={() => onRemove(user)}
          />
        </Row>
      ))}
      <ListRow
        title={t(`links.${role}.add`)}
        subtitle={users.length === 0 ? t(`links.${role}.empty`) : null}
        leading={<IconTile icon={Link} color="highlight" />}
        isDisabled={isBusy}
        onPress={onAdd}
      />
    </CardList>
  );
}
