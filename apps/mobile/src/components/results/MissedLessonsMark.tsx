import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

export function MissedLessonsMark({ label }: { label: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={UserX} size={13} />
      <AppText variant="tiny">{label}</AppText>
    </Row>
  );
}
