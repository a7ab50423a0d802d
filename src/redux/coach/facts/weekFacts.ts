import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createFormatter } from '../../../localization/formatter';
import { selectLanguage } from '../../preferences/preferencesSlice';
import {
  selectLatestClosedWeek,
  selectLatestProtocolWeek,
  selectNextWeekOffer,
} from '../../protocolWeek/protocolWeekSelectors';

export const selectWeekFacts = createSelector(
  [
    selectLatestProtocolWeek,
    selectLatestClosedWeek,
    selectNextWeekOffer,
    selectLanguage,
  ],
  (latestWeek, closedWeek, offer, language) => ({
    closedWeekSessionCount: closedWeek?.validSessionCount ?? null,
    closedWeekStartDate: closedWeek?.range.from ?? null,
    isClosedWeekCompleted: closedWeek?.status === 'completed',
    isNextWeekDue: offer?.isDue ?? false,
    isWeekActive: latestWeek?.status === 'active',
    nextWeekOfferDate:
      offer && createFormatter(language).formatDate(offer.date, 'dayMonth'),
  }),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);
