import type { ComponentType } from 'react';
import type { Schemas } from '../../domain/records';
import type { IllustrationProps } from './IllustrationCanvas';
import { ArteryIllustration } from './ArteryIllustration';
import { BedIllustration } from './BedIllustration';
import { BreathingIllustration } from './BreathingIllustration';
import { ChartIllustration } from './ChartIllustration';
import { ClockIllustration } from './ClockIllustration';
import { CuffIllustration } from './CuffIllustration';
import { DoctorIllustration } from './DoctorIllustration';
import { DrinksIllustration } from './DrinksIllustration';
import { EmergencyIllustration } from './EmergencyIllustration';
import { EmptyDiaryIllustration } from './EmptyDiaryIllustration';
import { GlucoseMeterIllustration } from './GlucoseMeterIllustration';
import { HeartIllustration } from './HeartIllustration';
import { MedicationIllustration } from './MedicationIllustration';
import { MonitorIllustration } from './MonitorIllustration';
import { NightIllustration } from './NightIllustration';
import { PlateIllustration } from './PlateIllustration';
import { PostureIllustration } from './PostureIllustration';
import { SaltIllustration } from './SaltIllustration';
import { SunriseIllustration } from './SunriseIllustration';
import { WalkingIllustration } from './WalkingIllustration';

export const LESSON_ILLUSTRATIONS: Record<
  Schemas['LessonPicture'],
  ComponentType<IllustrationProps>
> = {
  artery: ArteryIllustration,
  bed: BedIllustration,
  breathing: BreathingIllustration,
  chart: ChartIllustration,
  clock: ClockIllustration,
  cuff: CuffIllustration,
  diary: EmptyDiaryIllustration,
  doctor: DoctorIllustration,
  drinks: DrinksIllustration,
  emergency: EmergencyIllustration,
  glucoseMeter: GlucoseMeterIllustration,
  heart: HeartIllustration,
  medication: MedicationIllustration,
  monitor: MonitorIllustration,
  night: NightIllustration,
  plate: PlateIllustration,
  posture: PostureIllustration,
  salt: SaltIllustration,
  sunrise: SunriseIllustration,
  walking: WalkingIllustration,
};
