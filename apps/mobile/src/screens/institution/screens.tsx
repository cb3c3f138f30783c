import type { TermFields } from '@netrota/core/api/institution';
import type { Topic } from '@netrota/core/api/topics';
import { Stack } from '../../navigation/routes';
import { InstitutionNameScreen } from './InstitutionNameScreen';
import { TermFormScreen } from './terms/TermFormScreen';
import { TermsScreen } from './terms/TermsScreen';
import { OwnTopicsScreen } from './topics/OwnTopicsScreen';
import { TopicFormScreen } from './topics/TopicFormScreen';

export type InstitutionTabParamList = {
  Institution: undefined;
};

export type InstitutionParamList = {
  InstitutionName: { name: string };
  Terms: undefined;
  /** A `term` without an id is the proposal for a new one. */
  TermForm: { term: TermFields & { id?: string } };
  OwnTopics: undefined;
  TopicForm: { topic?: Topic };
};

export const institutionScreens = (
  <Stack.Group>
    <Stack.Screen name="InstitutionName" component={InstitutionNameScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="TermForm" component={TermFormScreen} />
    <Stack.Screen name="OwnTopics" component={OwnTopicsScreen} />
    <Stack.Screen name="TopicForm" component={TopicFormScreen} />
  </Stack.Group>
);
