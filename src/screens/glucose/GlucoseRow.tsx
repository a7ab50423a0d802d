import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { getGlucoseWallClock } from '../../domain/glucose';
import { classifyGlucose } from '../../domain/glucoseAdvice';
import type { GlucoseEntry } from '../../domain/records';
import { CONTEXT_APPEARANCES, LEVEL_APPEARANCES } from './glucoseAppearance';
import { useGlucoseText } from './useGlucoseText';

export const GlucoseRow = memo(function GlucoseRowContent({
  entry,
}: {
  entry: GlucoseEntry;
}) {
  const { t } = useTranslation('glucose');
  const navigation = useNavigation();
  const { formatQuantity } = useGlucoseText();
  const level = classifyGlucose(entry.valueMmol);
  const title = formatQuantity(entry.valueMmol);
  const details = [
    getGlucoseWallClock(entry).time,
    t(`inlineContext.${entry.context}`),
  ];

  return (
    <ListRow
      {...CONTEXT_APPEARANCES[entry.context]}
      title={title}
      subtitle={details.join(' · ')}
      isTrailingWrappable={Boolean(level)}
      trailing={
        level ? (
          <Badge label={t(`level.${level}`)} {...LEVEL_APPEARANCES[level]} />
        ) : undefined
      }
      aria-label={[
        title,
        ...(level ? [t(`level.${level}`)] : []),
        ...details,
      ].join(', ')}
      onPress={() => navigation.navigate('GlucoseEntry', { entryId: entry.id })}
    />
  );
});
