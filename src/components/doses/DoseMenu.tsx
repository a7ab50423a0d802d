import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dose } from '../../domain/doses';
import type { DoseAnswer } from '../../domain/records';
import { IconButton } from '../IconButton';
import { OptionSheet, type SheetOption } from '../OptionSheet';
import { STATUS_APPEARANCES } from './statusAppearances';
import { useDoseAnswers } from './useDoseAnswers';

/** Answers one pending dose of a group. */
export function DoseMenu({ dose }: { dose: Dose }) {
  const { t } = useTranslation('doses');
  const [isOpen, setIsOpen] = useState(false);
  const { saveAnswer, saveSnooze, canSnooze } = useDoseAnswers([dose]);
  const options: SheetOption<DoseAnswer | 'snooze'>[] = [
    { value: 'taken', label: t('action.take'), ...STATUS_APPEARANCES.taken },
    {
      value: 'skipped',
      label: t('action.skip'),
      ...STATUS_APPEARANCES.skipped,
    },
  ];
  if (canSnooze) {
    options.push({
      value: 'snooze',
      label: t('action.snooze'),
      icon: 'bell-outline',
      tone: 'indigo',
    });
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t('action.more', { name: dose.name })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={`${dose.name} · ${dose.time}`}
        options={options}
        onSelect={value =>
          value === 'snooze' ? saveSnooze() : saveAnswer(value)
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
