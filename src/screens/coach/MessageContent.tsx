import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCardSupported } from '../../coach/compatibility';
import type { CoachCard } from '../../coach/script';
import type { TranscriptMessage } from '../../coach/transcript';
import { CoachBubble } from '../../components/CoachBubble';
import { spacing } from '../../theme/metrics';
import { MedicationReviewMessage } from '../medicationReview/MedicationReviewMessage';
import { GoalWeekMessage } from './GoalWeekMessage';
import { MedicationCards } from './MedicationCards';
import { SleepEntryMessage } from './SleepEntryMessage';
import { UserBubble } from './UserBubble';
import { WeekResultMessage } from './WeekResultMessage';

const CARD_COMPONENTS: Record<
  CoachCard,
  ComponentType<{ reference: string }>
> = {
  goalWeek: GoalWeekMessage,
  medicationReview: MedicationReviewMessage,
  medications: MedicationCards,
  sleepEntry: SleepEntryMessage,
  weekResult: WeekResultMessage,
};

export function MessageContent({ message }: { message: TranscriptMessage }) {
  const { sender, text, card } = message;
  if (sender === 'user') {
    return <UserBubble text={text} />;
  }
  // A newer app on another phone may have stored a card that this one lacks.
  const CardComponent =
    card && isCardSupported(card.kind) ? CARD_COMPONENTS[card.kind] : null;
  return (
    <View style={styles.container}>
      {text ? <CoachBubble text={text} /> : null}
      {card && CardComponent && <CardComponent reference={card.reference} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
