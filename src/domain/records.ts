import type { components } from '../api/schema.generated';

/** The server's OpenAPI schemas: a record has one shape on the wire and on the phone. */
export type Schemas = components['schemas'];

export type CollectionName = Schemas['CollectionName'];

export type RecordOf<Name extends CollectionName> = NonNullable<
  Schemas['SyncChanges'][Name]
>[number];

/** A record before the store has stamped it. */
export type RecordDraft<Name extends CollectionName> = Omit<
  RecordOf<Name>,
  'createdAt' | 'updatedAt'
>;

export type AnyRecord = RecordOf<CollectionName>;

export type Profile = Schemas['Profile'];
export type GlucoseUnit = Schemas['GlucoseUnit'];
export type MeasurementSession = Schemas['MeasurementSession'];
export type MeasurementSlot = Schemas['MeasurementSlot'];
export type BloodPressureCategory = Schemas['BloodPressureCategory'];
export type BpReading = Schemas['BpReading'];
export type Arm = Schemas['Arm'];
export type ProtocolWeek = Schemas['ProtocolWeek'];
export type Medication = Schemas['Medication'];
export type MedicationSchedule = Schemas['MedicationSchedule'];
export type MedicationStock = Schemas['MedicationStock'];
export type DoseTime = Schemas['DoseTime'];
export type ChatMessage = Schemas['ChatMessage'];
export type DoseEvent = Schemas['DoseEvent'];
export type DoseAnswer = Schemas['DoseAnswer'];
export type Goal = Schemas['Goal'];
export type GoalArea = Schemas['GoalArea'];
export type GoalPeriod = Schemas['GoalPeriod'];
export type GoalStatus = Schemas['GoalStatus'];
export type GoalProgress = Schemas['GoalProgress'];
export type ProgressSource = Schemas['ProgressSource'];
export type ContentProgress = Schemas['ContentProgress'];
export type GlucoseEntry = Schemas['GlucoseEntry'];
export type GlucoseContext = Schemas['GlucoseContext'];
export type SleepEntry = Schemas['SleepEntry'];
export type SleepTherapy = Schemas['SleepTherapy'];
export type AdherenceReview = Schemas['AdherenceReview'];
export type AdherenceStrategy = Schemas['AdherenceStrategy'];
export type AdherenceObstacle = Schemas['AdherenceObstacle'];
export type Recommendation = Schemas['Recommendation'];
