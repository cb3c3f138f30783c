export function QuizListScreen(): null {
  return null;
}
