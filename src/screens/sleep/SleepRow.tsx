import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';
import type { SleepEntry } from '../../domain/records';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { size } from '../../theme/metrics';
import { useNightName, useSleepEntryValues } from './useSleepText';

export const SleepRow = memo(function SleepRowContent({
  entry,
}: {
  entry: SleepEntry;
}) {
  const { t } = useTranslation('sleep');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const getEntryValues = useSleepEntryValues();
  const values = {
    ...getEntryValues(entry),
    night: useNightName(entry.date),
    separator: isNarrow ? '\n' : '\u00A0· ',
  };

  return (
    <ListRow
      leading={
        !isNarrow && (
          <View aria-hidden>
            <ProgressRing
              progress={values.percent / 100}
              label={t('efficiency.title')}
              size={size.iconTile}
              strokeWidth={5}
              tone="violet"
            >
              <Icon name="sleep" size={20} color="violet" />
            </ProgressRing>
          </View>
        )
      }
      title={t('row.title', values)}
      subtitle={t('row.details', values)}
      trailing={
        <Typography variant="label">
          {t(isNarrow ? 'row.efficiency' : 'percent', values)}
        </Typography>
      }
      aria-label={t('row.label', values)}
      onPress={() => navigation.navigate('SleepEntry', { date: entry.date })}
    />
  );
});
