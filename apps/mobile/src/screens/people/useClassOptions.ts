import type { Option } from '../../components/choice';
import { useClasses } from '../../hooks/queries/useClasses';

export function useClassOptions(): Option<string>[] {
  const classes = useClasses().data?.items ?? [];
  return classes.map(({ id, name }) => ({ value: id, label: name }));
}
