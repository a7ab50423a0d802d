import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { CollectionName, RecordOf } from '../../domain/records';
import type { RootStackParamList } from '../../navigation/routeParams';

function createAction<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}

const EDITOR_ACTIONS: {
  [Name in CollectionName]?: (record: RecordOf<Name>) => NavigationAction;
} = {
  doseEvents: ({ date, id }) =>
    createAction('DoseDetails', { date, doseIds: [id] }),
  glucoseEntries: ({ id }) => createAction('GlucoseEntry', { entryId: id }),
  goalProgress: ({ goalId }) => createAction('GoalDetails', { goalId }),
  goals: ({ id }) => createAction('GoalDetails', { goalId: id }),
  measurementSessions: ({ id }) =>
    createAction('SessionDetails', { sessionId: id }),
  medications: ({ id }) => createAction('MedicationForm', { medicationId: id }),
  // The Profile tab, which edits the profile, is the previous route.
  profiles: () => CommonActions.goBack(),
  protocolWeeks: ({ startDate }) =>
    createAction('ProtocolWeekDetails', { startDate }),
  sleepEntries: ({ date }) => createAction('SleepEntry', { date }),
  sleepTherapies: () => createAction('SleepTherapy', undefined),
};

/** Returns undefined for a collection whose records the user cannot edit. */
export function findEditorAction<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): NavigationAction | undefined {
  return EDITOR_ACTIONS[collection]?.(record);
}
