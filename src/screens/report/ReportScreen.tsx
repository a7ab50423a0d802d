import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CheckboxRow } from '../../components/CheckboxRow';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { ToggleRow } from '../../components/ToggleRow';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { updateProfile } from '../../redux/profile/profileThunks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import { shareReport } from '../../redux/report/reportThunks';
import type { ReportSection } from '../../report/reportOptions';
import type { Tone } from '../../theme/colors';
import { useBloodPressureStatistics } from '../diaries/useBloodPressureStatistics';
import { useProfileUpdate } from '../profile/useProfileUpdate';
import { PatientNameSheet } from './PatientNameSheet';
import { PeriodSelector } from './PeriodSelector';
import {
  findRangeError,
  getInitialPeriod,
  resolvePeriod,
  type ReportPeriod,
} from './reportPeriod';
import { ReportPreview } from './ReportPreview';
import { ShareFooter } from './ShareFooter';
import {
  useSectionSummaries,
  type SectionSummary,
} from './useSectionSummaries';
import { useShareAction } from './useShareAction';

const APPEARANCES: Record<ReportSection, { icon: IconName; tone: Tone }> = {
  bloodPressure: { icon: 'heart-pulse', tone: 'rose' },
  glucose: { icon: 'water-outline', tone: 'blue' },
  medication: { icon: 'pill', tone: 'indigo' },
  sleep: { icon: 'sleep', tone: 'violet' },
};

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation(['report', 'common']);
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const today = useAppSelector(selectToday);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  // Null until the user has been asked; empty if they left it out.
  const patientName = useAppSelector(selectProfile)?.patientName ?? null;
  const [period, setPeriod] = useState(() =>
    getInitialPeriod(today, route.params?.firstDate),
  );
  const [validPeriod, setValidPeriod] = useState(period);
  const [choices, setChoices] = useState<
    Partial<Record<ReportSection, boolean>>
  >({});
  const [includesNotes, setIncludesNotes] = useState(false);
  const [nameSheetMode, setNameSheetMode] = useState<'share' | 'edit'>('edit');
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);
  const { progress, hasFailed, scrollRef, runShareTask } = useShareAction();
  const { saveChanges, isSaving } = useProfileUpdate();

  const range = resolvePeriod(validPeriod, today);
  const statistics = useBloodPressureStatistics(range);
  const summaries = useSectionSummaries(range, statistics.sessionCount);
  const isIncluded = ({ section, text }: SectionSummary) =>
    choices[section] ?? (section === 'bloodPressure' || text !== null);
  const sections = summaries.filter(isIncluded).map(({ section }) => section);
  const failureNotice = hasFailed && (
    <Notice kind="error" message={t('failed')} />
  );

  function changePeriod(nextPeriod: ReportPeriod) {
    setPeriod(nextPeriod);
    if (!findRangeError(resolvePeriod(nextPeriod, today), today)) {
      setValidPeriod(nextPeriod);
    }
  }

  function openNameSheet(mode: typeof nameSheetMode) {
    setNameSheetMode(mode);
    setIsNameSheetVisible(true);
  }

  async function saveName(name: string) {
    if (await saveChanges({ patientName: name })) {
      setIsNameSheetVisible(false);
    }
  }

  // The name sheet closes last: iOS cannot present the share sheet from a modal that is closing.
  async function createReport(name: string) {
    const isShared = await runShareTask(async onProgress => {
      if (name !== patientName) {
        await dispatch(updateProfile({ patientName: name }));
      }
      await dispatch(
        shareReport({ range, sections, includesNotes }, onProgress),
      );
    });
    if (isShared) {
      setIsNameSheetVisible(false);
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('title')} />}
      footer={
        <ShareFooter
          namespace="report"
          progress={isNameSheetVisible ? null : progress}
          disabled={period !== validPeriod || sections.length === 0}
          onPress={() =>
            patientName === null
              ? openNameSheet('share')
              : createReport(patientName)
          }
        />
      }
    >
      {!isNameSheetVisible && failureNotice}
      {/* The preview's text does not scale, and it would push the controls off the screen. */}
      {!isNarrow && (
        <ReportPreview
          statistics={sections.includes('bloodPressure') ? statistics : null}
        />
      )}
      <PeriodSelector period={period} today={today} onChange={changePeriod} />
      <SectionHeading title={t('include')} />
      <RowGroup>
        {summaries.map(summary => (
          <CheckboxRow
            key={summary.section}
            {...APPEARANCES[summary.section]}
            title={t(`sections.${summary.section}`)}
            subtitle={
              summary.text ??
              t(isHistoryLoaded ? 'summary.empty' : 'common:loading')
            }
            checked={isIncluded(summary)}
            onChange={checked =>
              setChoices({ ...choices, [summary.section]: checked })
            }
          />
        ))}
      </RowGroup>
      {sections.length === 0 && (
        <Notice kind="warning" message={t('noSection')} />
      )}
      <RowGroup>
        <ToggleRow
          icon="note-text-outline"
          tone="neutral"
          title={t('notes.title')}
          subtitle={t('notes.subtitle')}
          checked={includesNotes}
          onChange={setIncludesNotes}
        />
        <ListRow
          icon="account-outline"
          tone="neutral"
          title={t('name.title')}
          subtitle={patientName || t('name.none')}
          onPress={() => openNameSheet('edit')}
        />
      </RowGroup>
      <PatientNameSheet
        visible={isNameSheetVisible}
        savedName={patientName ?? ''}
        notice={nameSheetMode === 'share' && failureNotice}
        onClose={() => setIsNameSheetVisible(false)}
        renderFooter={name =>
          nameSheetMode === 'share' ? (
            <ShareFooter
              namespace="report"
              progress={progress}
              onPress={() => createReport(name)}
            />
          ) : (
            <ActionButton
              label={t('common:save')}
              loading={isSaving}
              onPress={() => saveName(name)}
            />
          )
        }
      />
    </Screen>
  );
}
