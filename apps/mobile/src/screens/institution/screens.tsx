export type InstitutionTabParamList = {
  Institution: undefined;
};

export type InstitutionParamList = {
  Terms: undefined;
};

export const institutionScreens = null;
