export const PLOT_HEIGHT = 130;
export const VALUE_AXIS_WIDTH = 54;
/** Axis labels have fixed positions; the selected value repeats them at full size. */
export const AXIS_MAX_FONT_SCALE = 1.1;

export interface PlotSize {
  width: number;
  height: number;
}
