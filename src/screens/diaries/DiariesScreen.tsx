import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import type { DiaryName, TabParamList } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { radius, size, spacing } from '../../theme/metrics';
import { AddMeasurementSheet } from './AddMeasurementSheet';
import { bloodPressureDiary } from './bloodPressureDiary';
import type { Diary } from './diary';
import { DiaryList } from './DiaryList';
import { glucoseDiary } from './glucoseDiary';
import { medicationDiary } from './medicationDiary';
import { sleepDiary } from './sleepDiary';

const DIARIES: Record<DiaryName, Diary> = {
  bloodPressure: bloodPressureDiary,
  glucose: glucoseDiary,
  sleep: sleepDiary,
  medication: medicationDiary,
};

const DIARY_NAMES = Object.keys(DIARIES) as DiaryName[];

/** Below this window width, the title and a labelled button need two rows. */
const MIN_LABELLED_BUTTON_WIDTH = 385;

/** Below this scaled window height, a fixed header would crowd out the list. */
const MIN_FIXED_HEADER_HEIGHT = 600;

const ENTRY_ROUTES = {
  glucose: 'GlucoseEntry',
  sleep: 'SleepEntry',
  medication: 'MedicationForm',
} as const;

function ReportButton() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const openReport = () => navigation.navigate('Report');
  const { scaledWidth } = useScaledWindow();
  return scaledWidth < MIN_LABELLED_BUTTON_WIDTH ? (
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

export function DiariesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Diaries'>) {
  const { t } = useTranslation('diaries');
  const rootNavigation = useNavigation();
  const hasDiabetes = useAppSelector(
    state => selectProfile(state)?.hasType2Diabetes ?? false,
  );
  const visibleNames = DIARY_NAMES.filter(
    name => name !== 'glucose' || hasDiabetes,
  );
  const selectedName =
    visibleNames.find(name => name === route.params?.diary) ?? 'bloodPressure';
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const { scaledHeight } = useScaledWindow();
  const isHeaderFixed = scaledHeight >= MIN_FIXED_HEADER_HEIGHT;

  function addEntry() {
    if (selectedName === 'bloodPressure') {
      setIsAddSheetVisible(true);
    } else {
      rootNavigation.navigate(ENTRY_ROUTES[selectedName]);
    }
  }

  const header = (
    <>
      <TabHeader
        title={t('title')}
        actions={
          <>
            <ReportButton />
            <IconButton
              variant="primary"
              icon="plus"
              label={t(`${selectedName}.add`)}
              onPress={addEntry}
            />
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
        onChange={name => navigation.setParams({ diary: name })}
        style={styles.selector}
      />
    </>
  );

  return (
    <Screen scrollable={false} header={isHeaderFixed && header}>
      {/* No key: a remount would close open sheets and lose the screen reader's focus. */}
      <DiaryList
        diary={DIARIES[selectedName]}
        screenHeader={isHeaderFixed ? undefined : header}
      />
      {/* Outside the header, which remounts when `isHeaderFixed` changes. */}
      <AddMeasurementSheet
        visible={isAddSheetVisible}
        onClose={() => setIsAddSheetVisible(false)}
      />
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
