export function ProgramTabScreen(): null {
  return null;
}
