export type PeopleTabParamList = {
  People: { segment?: 'users' | 'classes' } | undefined;
};

export type PeopleParamList = {
  UserForm: { userId?: string };
  ClassForm: { classId?: string };
};

export const peopleScreens = null;
