import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { useSelectedStudent, useUser } from '../../hooks/useUser';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ChildSwitcher } from './ChildSwitcher';

/** A tab's title. For a parent it also names the selected child and switches between children. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  const user = useUser();
  const student = useSelectedStudent();
  return (
    <Row gap="sm">
      <ChildSwitcher>
        <Column isFlexible>
          <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
          {user.role === 'parent' && student && (
            <Row gap="xs">
              <AppText variant="label" color="onSurfaceMuted" numberOfLines={1}>
                {student.fullName}
              </AppText>
              {user.children.length > 1 && <Icon icon={ChevronsUpDown} color="onSurfaceMuted" size={14} />}
            </Row>
          )}
        </Column>
      </ChildSwitcher>
      {action}
    </Row>
  );
}
