import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Notification } from '@netrota/core/api/notifications';
import { selectChild, useSessionStore } from '../store/sessionStore';
import { navigationRef, type TabParamList } from './routes';

function openTab(params: NavigatorScreenParams<TabParamList>): void {
  navigationRef.navigate('Main', { screen: 'Tabs', params }, { pop: true });
}

/** Opens a notification's target for the student that it is about. Without a target, it opens the full text. */
export function openNotification(notification: Notification): void {
  const { target, studentId, recipientId } = notification;
  const child = useSessionStore.getState().user?.children.find(({ id }) => id === studentId);
  if (child) selectChild(child.id);
  switch (target?.type) {
    case 'examResult':
      return navigationRef.navigate('ExamDetail', {
        studentId: studentId ?? recipientId,
        studentName: child?.fullName,
        examId: target.examId,
      });
    case 'absences':
    case 'homework':
      return openTab({ screen: 'School', params: { segment: target.type } });
    case 'program':
      return openTab({ screen: 'Program', params: { weekStart: target.weekStart } });
    case 'quiz':
      return navigationRef.navigate('QuizTake', { quizId: target.quizId });
    case 'lesson':
      return navigationRef.navigate('Lesson', { slotId: target.slotId, date: target.date });
    default:
      return navigationRef.navigate('NotificationDetail', { notification });
  }
}
