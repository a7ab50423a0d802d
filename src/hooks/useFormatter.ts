import { weakMapMemoize } from '@reduxjs/toolkit';
import { createFormatter, type Formatter } from '../localization/formatter';
import { useAppSelector } from '../redux/hooks';
import { selectLanguage } from '../redux/preferences/preferencesSlice';

const getFormatter = weakMapMemoize(createFormatter);

export function useFormatter(): Formatter {
  return getFormatter(useAppSelector(selectLanguage));
}
