import type { ReactNode } from 'react';
import type { MatchedRow } from '@netrota/core/api/importSchemas';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useStudentCaption } from '../../../hooks/useStudentCaption';

export interface PreviewRowProps<Item> {
  row: Item;
  /** Set for a row whose student the admin chose, and can change. */
  onPress?: () => void;
}

type StudentRowProps = PreviewRowProps<Pick<MatchedRow, 'student'>> & {
  trailing: ReactNode;
  children?: ReactNode;
};

export function StudentRow({ row: { student }, ...rowProps }: StudentRowProps): ReactNode {
  const formatStudentCaption = useStudentCaption();
  return (
    <ListRow
      {...rowProps}
      title={student.fullName}
      subtitle={formatStudentCaption(student)}
      leading={<Avatar name={student.fullName} />}
    />
  );
}
