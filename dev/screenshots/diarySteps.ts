import type { PreviewApp } from './PreviewApp';

export async function openDiary(
  app: PreviewApp,
  name: 'bloodPressure' | 'glucose' | 'sleep' | 'medication',
): Promise<void> {
  await app.openTab('Diaries');
  await app.getControl(`diaries:${name}.name`, 'tab').click();
}

export async function selectRange(
  app: PreviewApp,
  dayCount: 7 | 30 | 90,
): Promise<void> {
  await app.getControl('diaries:range.days', 'radio', { dayCount }).click();
}

export async function selectChartColumn(
  app: PreviewApp,
  index: number,
): Promise<void> {
  await app.page.getByTestId(`chart-column-${index}`).last().click();
}
