import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CategoryBadge } from '../../components/bloodPressure/CategoryBadge';
import { CategoryScale } from '../../components/bloodPressure/CategoryScale';
import { PressureValue } from '../../components/bloodPressure/PressureValue';
import { Card } from '../../components/Card';
import { DateTimeRow } from '../../components/DateTimeRow';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Typography } from '../../components/Typography';
import { getSessionStart } from '../../domain/measurementSession';
import { findVeryHighAlert } from '../../domain/measurementSessionAdvice';
import type { MeasurementSession } from '../../domain/records';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useRecordedTimeText } from '../../hooks/useRecordedTimeText';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecordById } from '../../redux/records/recordSelectors';
import { selectNeighborReadings } from '../../redux/sessions/sessionSelectors';
import { changeSessionStart } from '../../redux/sessions/sessionThunks';
import { spacing } from '../../theme/metrics';
import { MissingSession } from './MissingSession';
import { ReadingList } from './ReadingList';
import { SessionAdvice } from './SessionAdvice';
import { SessionFooter } from './SessionFooter';
import { VeryHighNotice } from './VeryHighNotice';

interface SessionDetailsProps {
  session: MeasurementSession;
  onDelete(): void;
}

function SessionDetails({ session, onDelete }: SessionDetailsProps) {
  const { t } = useTranslation(['sessions', 'measurement']);
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);
  const { id, avgSys: sys, avgDia: dia, readings } = session;
  const otherReadings = useAppSelector(
    state => selectNeighborReadings(state, session),
    shallowEqual,
  );
  const alert = findVeryHighAlert(readings, otherReadings, nowMs);
  const start = getSessionStart(session);
  const startText = useRecordedTimeText(start);

  return (
    <>
      <Screen
        // Remounting resets the scroll position, which brings a new alert into view.
        key={alert?.status}
        header={
          <ScreenHeader
            title={t(`title.${session.slot}`)}
            subtitle={startText}
          />
        }
        footer={<SessionFooter alert={alert} />}
      >
        {alert && <VeryHighNotice {...alert} />}
        <Card large>
          <View style={styles.summary}>
            <Typography variant="caption" color="textMuted" align="center">
              {readings.length === 1
                ? t('singleReading')
                : t('measurement:result.average', {
                    readingCount: readings.length,
                  })}
            </Typography>
            <PressureValue sys={sys} dia={dia} />
            <CategoryBadge sys={sys} dia={dia} />
          </View>
          <CategoryScale sys={sys} dia={dia} />
        </Card>
        <SessionAdvice session={session} />
        <SectionHeading title={t('readings')} />
        <ReadingList session={session} />
        <DateTimeRow
          value={start}
          onChange={nextStart => dispatch(changeSessionStart(id, nextStart))}
        />
        <RowGroup>
          <ListRow
            destructive
            icon="trash-can-outline"
            title={t('delete')}
            onPress={onDelete}
          />
        </RowGroup>
      </Screen>
      {/* After a save or a removal, another button lies under the finger. */}
      <DoubleTapGuard key={session.updatedAt} />
    </>
  );
}

export function SessionDetailsScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetails'>) {
  const { t } = useTranslation('sessions');
  const session = useAppSelector(state =>
    selectRecordById(state, 'measurementSessions', route.params.sessionId),
  );
  const { deleteWithUndo, isDeleting } = useDeleteWithUndo(
    'measurementSessions',
  );
  const [isClosing, setIsClosing] = useState(false);

  async function deleteSession(record: MeasurementSession) {
    if (await deleteWithUndo(record, t('deleted'))) {
      setIsClosing(true);
      navigation.goBack();
    }
  }

  if (!session) {
    return isDeleting || isClosing ? <Screen /> : <MissingSession />;
  }
  return (
    <SessionDetails session={session} onDelete={() => deleteSession(session)} />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
});
