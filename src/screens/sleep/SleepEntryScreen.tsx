import { useRef, type ComponentRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { displayToast } from '../../components/toast';
import {
  createSleepEntry,
  findSleepConflicts,
  findUncountedAwakeMinutes,
  type SleepAnswers,
} from '../../domain/sleepAnswers';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveSleepEntry } from '../../redux/sleep/sleepThunks';
import { selectSleepWindow } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { EfficiencyCard } from './EfficiencyCard';
import { RatingCard } from './RatingCard';
import { SleepEntryHeader } from './SleepEntryHeader';
import { SleepFields } from './SleepFields';
import { useSleepForm } from './useSleepForm';

export function SleepEntryScreen({
  navigation,
  route,
}: ScreenProps<'SleepEntry'>) {
  const { t } = useTranslation(['sleep', 'common']);
  const dispatch = useAppDispatch();
  const { formatDuration } = useFormatter();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const form = useSleepForm(route.params?.date);
  const { night, entry, answers, errors, changeAnswers } = form;
  const sleepWindow = useAppSelector(
    state => selectSleepWindow(state, night.date),
    shallowEqual,
  );
  const { discardSheet, allowRemoval } = useDiscardGuard(form.isDirty);
  const { deleteWithUndo, isDeleting } = useDeleteWithUndo('sleepEntries');
  const { save, isSaving } = useSaveAction(
    async (validAnswers: SleepAnswers) => {
      await dispatch(saveSleepEntry(validAnswers, night));
      displayToast({ kind: 'success', message: t('form.saved') });
      closeScreen();
    },
  );
  const hasConflicts =
    Object.keys(findSleepConflicts(answers, night)).length > 0;
  const draft = hasConflicts ? null : createSleepEntry(answers, night);
  const gapMinutes = draft && findUncountedAwakeMinutes(draft);

  function closeScreen() {
    // The user may have left while the write was pending.
    if (navigation.isFocused()) {
      allowRemoval();
      navigation.goBack();
    }
  }

  function scrollToError(fieldErrors: FieldErrors<SleepAnswers>) {
    if (fieldErrors.bedtime || fieldErrors.latencyMin || fieldErrors.awakeMin) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  async function deleteEntry() {
    if (entry && (await deleteWithUndo(entry, t('form.deleted')))) {
      closeScreen();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <SleepEntryHeader date={night.date} onDateChange={form.selectNight} />
      }
      footer={
        <ActionButton
          label={t('common:save')}
          loading={isSaving}
          onPress={() =>
            form.handleSubmit(
              validAnswers => save(validAnswers),
              scrollToError,
            )()
          }
        />
      }
    >
      <EfficiencyCard period={draft} />
      {sleepWindow && (
        <Notice
          icon="bed-clock"
          message={t('form.window', { ...sleepWindow })}
        />
      )}
      <SleepFields answers={answers} errors={errors} onChange={changeAnswers} />
      {gapMinutes !== null && (
        <Notice
          message={t('form.gap', { duration: formatDuration(gapMinutes) })}
          action={{
            label: t('form.addGap', { duration: formatDuration(gapMinutes) }),
            onPress: () =>
              changeAnswers({ awakeMin: answers.awakeMin + gapMinutes }),
          }}
        />
      )}
      <RatingCard
        value={answers.rating}
        errorCode={errors.rating}
        onChange={rating => changeAnswers({ rating })}
      />
      {entry && (
        <RowGroup>
          <ListRow
            destructive
            icon="trash-can-outline"
            title={t('form.delete')}
            aria-label={t('form.delete')}
            disabled={isDeleting}
            onPress={deleteEntry}
          />
        </RowGroup>
      )}
      <ConfirmSheet
        destructive
        visible={form.hasPendingNight}
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={form.confirmPendingNight}
        onCancel={form.cancelPendingNight}
      />
      {discardSheet}
    </Screen>
  );
}
