import type { Schemas } from '../../domain/records';
import { useAppSelector } from '../../redux/hooks';
import { selectLanguage } from '../../redux/preferences/preferencesSlice';

export function useContentText() {
  const language = useAppSelector(selectLanguage);
  return (text: Schemas['CoachText']) => text[language];
}
