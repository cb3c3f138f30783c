export type AccountParamList = {
  Settings: undefined;
  DeletionRequests: undefined;
};

export const accountScreens = null;
