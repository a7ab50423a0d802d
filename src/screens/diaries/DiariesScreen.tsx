import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import type { DiaryName, TabParamList } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { radius, size, spacing } from '../../theme/metrics';
import { AddMeasurementButton } from './AddMeasurementButton';
import { BloodPressureDiary } from './BloodPressureDiary';
import type { DiaryProps } from './DayGroupedList';
import { GlucoseDiary } from './GlucoseDiary';
import { MedicationDiary } from './MedicationDiary';
import { SleepDiary } from './SleepDiary';

const DIARIES: Record<
  DiaryName,
  { icon: IconName; Content: ComponentType<DiaryProps> }
> = {
  bloodPressure: { icon: 'heart-pulse', Content: BloodPressureDiary },
  glucose: { icon: 'water-outline', Content: GlucoseDiary },
  sleep: { icon: 'sleep', Content: SleepDiary },
  medication: { icon: 'pill', Content: MedicationDiary },
};

const DIARY_NAMES = Object.keys(DIARIES) as DiaryName[];

/** Below this window width, the title and a labelled button need two rows. */
const MIN_LABELLED_BUTTON_WIDTH = 385;

/** Below this scaled window height, a fixed header would crowd out the list. */
const MIN_FIXED_HEADER_HEIGHT = 400;

const ENTRY_ROUTES = {
  glucose: 'GlucoseEntry',
  sleep: 'SleepEntry',
  medication: 'MedicationForm',
} as const;

function ReportButton() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const openReport = () => navigation.navigate('Report');
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_LABELLED_BUTTON_WIDTH ? (
    <IconButton
      icon="file-document-outline"
      label={t('report')}
      onPress={openReport}
    />
  ) : (
    <ActionButton
      compact
      variant="secondary"
      icon="file-document-outline"
      label={t('report')}
      onPress={openReport}
      style={styles.reportButton}
    />
  );
}

function AddEntryButton({ diary }: { diary: DiaryName }) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  if (diary === 'bloodPressure') {
    return <AddMeasurementButton />;
  }
  return (
    <IconButton
      variant="primary"
      icon="plus"
      label={t(`${diary}.add`)}
      onPress={() => navigation.navigate(ENTRY_ROUTES[diary])}
    />
  );
}

export function DiariesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Diaries'>) {
  const { t } = useTranslation('diaries');
  const hasDiabetes = useAppSelector(
    state => selectProfile(state)?.hasType2Diabetes ?? false,
  );
  const visibleNames = DIARY_NAMES.filter(
    name => name !== 'glucose' || hasDiabetes,
  );
  const selectedName =
    visibleNames.find(name => name === route.params?.diary) ?? 'bloodPressure';
  const { Content } = DIARIES[selectedName];
  const { height, fontScale } = useWindowDimensions();
  const isHeaderFixed = height / fontScale >= MIN_FIXED_HEADER_HEIGHT;
  const header = (
    <>
      <TabHeader
        title={t('title')}
        actions={
          <>
            <ReportButton />
            <AddEntryButton diary={selectedName} />
          </>
        }
      />
      <SegmentedControl
        role="tablist"
        label={t('selector')}
        options={visibleNames.map(name => ({
          value: name,
          label: t(`${name}.name`),
          // Four segments fit one row only in the smaller form with icons.
          icon: hasDiabetes ? DIARIES[name].icon : undefined,
        }))}
        value={selectedName}
        onChange={diary => navigation.setParams({ diary })}
        style={styles.selector}
      />
    </>
  );

  return (
    <Screen scrollable={false} header={isHeaderFixed && header}>
      <Content screenHeader={isHeaderFixed ? undefined : header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reportButton: { borderRadius: radius.pill },
  selector: {
    marginHorizontal: size.screenPadding,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
