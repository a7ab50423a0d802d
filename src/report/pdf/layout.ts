import type { ColorName } from '../../theme/colors';

// Lengths are points, measured from the top left corner of an A4 page.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 46;
export const FOOTER_TOP = PAGE_HEIGHT - 34;

export const BLOCK_GAP = 14;
export const HEADING_HEIGHT = 21;

export type FontWeight = 'regular' | 'semiBold';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: ColorName;
}

export const TEXT_STYLES = {
  title: { weight: 'semiBold', size: 17, lineHeight: 22, color: 'text' },
  figure: { weight: 'semiBold', size: 18, lineHeight: 22, color: 'text' },
  heading: { weight: 'semiBold', size: 12, lineHeight: 15, color: 'text' },
  body: { weight: 'regular', size: 10, lineHeight: 14, color: 'text' },
  label: { weight: 'regular', size: 10, lineHeight: 14, color: 'textMuted' },
  limit: { weight: 'semiBold', size: 10, lineHeight: 14, color: 'normal' },
  caption: { weight: 'regular', size: 9, lineHeight: 12, color: 'textMuted' },
  cell: { weight: 'regular', size: 9.5, lineHeight: 12, color: 'text' },
  headerCell: { weight: 'semiBold', size: 9.5, lineHeight: 12, color: 'text' },
} satisfies Record<string, TextStyle>;
