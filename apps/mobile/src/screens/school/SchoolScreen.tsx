export function SchoolScreen(): null {
  return null;
}
