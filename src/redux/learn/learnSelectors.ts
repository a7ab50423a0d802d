import { createSelector } from '@reduxjs/toolkit';
import {
  isItemRelevant,
  listSupportedItems,
  pickDailyTip,
} from '../../domain/learnItems';
import {
  suggestNextItem,
  type ProgressByItemId,
} from '../../domain/learnProgress';
import { selectToday } from '../clock/clockSlice';
import { selectContent } from '../content/contentSlice';
import { selectAllRecords, selectProfile } from '../records/recordSelectors';
import type { RootState } from '../types';

export const selectContentItems = createSelector(
  [(state: RootState) => selectContent(state).items],
  listSupportedItems,
);

export function selectContentItem(state: RootState, itemId: string) {
  return selectContentItems(state).find(item => item.id === itemId);
}

/** The items that may be suggested to this user. */
export const selectRelevantItems = createSelector(
  [
    selectContentItems,
    (state: RootState) => selectProfile(state)?.hasType2Diabetes ?? false,
  ],
  (items, hasDiabetes) =>
    items.filter(item => isItemRelevant(item, hasDiabetes)),
);

export const selectProgressByItemId = createSelector(
  [(state: RootState) => selectAllRecords(state, 'contentProgress')],
  (records): ProgressByItemId =>
    new Map(records.map(record => [record.itemId, record])),
);

export function selectItemProgress(state: RootState, itemId: string) {
  return selectProgressByItemId(state).get(itemId);
}

export const selectSuggestedItem = createSelector(
  [selectRelevantItems, selectProgressByItemId],
  suggestNextItem,
);

export function selectDailyTip(state: RootState) {
  return pickDailyTip(selectRelevantItems(state), selectToday(state));
}
