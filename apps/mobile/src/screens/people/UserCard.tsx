import type { ReactNode } from 'react';
import type { UserSummary } from '@netrota/core/api/people';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { UserStatusBadge, useUserCaption } from './UserRow';

export function UserCard({ user }: { user: UserSummary }): ReactNode {
  return (
    <Card variant="summary">
      <Row gap="lg">
        <Avatar name={user.fullName} isLarge />
        <Column isFlexible gap="xs">
          <AppText variant="heading" color="onInverse">
            {user.fullName}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            {useUserCaption(user)}
          </AppText>
          <Row>
            <UserStatusBadge status={user.status} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
