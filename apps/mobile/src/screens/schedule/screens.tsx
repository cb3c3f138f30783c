import type { Slot } from '@netrota/core/api/schedule';
import type { ExamTrack } from '@netrota/core/domain/curriculum';
import type { TimeRange } from '@netrota/core/domain/schedule';
import { Stack } from '../../navigation/routes';
import { ClassTimetableScreen } from './ClassTimetableScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';
import { SlotFormScreen } from './SlotFormScreen';

export type ScheduleParamList = {
  ScheduleEditor: { classId: string; className: string };
  ClassTimetable: { classId: string; className: string };
  SlotForm: {
    classId: string;
    className: string;
    examTrack: ExamTrack;
    weekday: number;
    hour: number;
    times: TimeRange;
    slot?: Slot;
  };
};

export const scheduleScreens = (
  <Stack.Group>
    <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
    <Stack.Screen name="ClassTimetable" component={ClassTimetableScreen} />
    <Stack.Screen name="SlotForm" component={SlotFormScreen} />
  </Stack.Group>
);
