import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Schemas } from '../../domain/records';

export type Content = Schemas['ContentResponse'];

interface ContentState {
  /** Lacks the sections that a release added after it was cached. */
  content: Partial<Content>;
  etag: string | null;
}

const EMPTY_CONTENT: Content = { scripts: [], items: [], rules: [] };

const initialState: ContentState = { content: {}, etag: null };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    contentFetched(state, action: PayloadAction<ContentState>) {
      state.content = action.payload.content;
      state.etag = action.payload.etag;
    },
  },
  selectors: {
    selectContent: createSelector(
      [(state: ContentState) => state.content],
      (content): Content => ({ ...EMPTY_CONTENT, ...content }),
    ),
    selectContentEtag: state => state.etag,
  },
});

export const { contentFetched } = contentSlice.actions;
export const { selectContent, selectContentEtag } = contentSlice.selectors;
