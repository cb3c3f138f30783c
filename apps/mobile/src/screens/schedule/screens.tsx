export type ScheduleParamList = {
  ScheduleEditor: { classId: string; className: string };
  ClassTimetable: { classId: string; className: string };
};

export const scheduleScreens = null;
