export function ClassListScreen(): null {
  return null;
}
