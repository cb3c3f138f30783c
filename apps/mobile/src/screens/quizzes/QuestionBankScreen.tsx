export function QuestionBankScreen(): null {
  return null;
}
