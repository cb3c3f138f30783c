export function TeacherScheduleScreen(): null {
  return null;
}
