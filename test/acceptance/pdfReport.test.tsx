import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { listDates } from '../../src/domain/localTime';
import { pressButton, pressControl } from '../actions/controls';
import { buildSession } from '../factories/measurementSession';
import { renderApp } from '../renderApp';
import { readPdfPages } from '../support/readPdfPages';

const CREATE_LABEL = 'Create and share PDF';

it('PDF report', async () => {
  // One distinct reading a day, 120/77 to 149/77, and one before the range.
  const measurementSessions = listDates({
    from: '2026-12-13',
    to: '2027-01-12',
  }).map((date, index) =>
    buildSession({
      date,
      time: '07:00',
      readings: [{ sys: 119 + index, dia: 77, note: 'Private remark' }],
    }),
  );
  const { services } = await renderApp({
    records: { measurementSessions },
  });

  await pressControl('tab', 'Diaries');
  await pressButton('Report');
  await pressControl('radio', '30 days');
  expect(screen.getByText('30 measurements')).toBeOnTheScreen();
  await pressButton(CREATE_LABEL);
  await userEvent.paste(screen.getByLabelText('Your name (optional)'), 'Şule');
  await userEvent.press(
    screen.getAllByRole('button', { name: CREATE_LABEL })[0]!,
  );
  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1), {
    timeout: 60_000,
  });

  const file = services.files.sharedFiles[0]!;
  expect(file.mimeType).toBe('application/pdf');
  const [summaryPage, ...detailPages] = readPdfPages(file.bytes);
  expect(summaryPage).toContain('Şule');
  expect(summaryPage).toContain('135/77');
  expect(summaryPage).toContain('Daily averages, mmHg');
  expect(summaryPage).toContain('Home limit');
  const detailText = detailPages.join(' ');
  expect(detailText).toContain('Single readings, mmHg');
  expect(detailText.match(/07:00 Morning \d+\/77/g)).toEqual(
    Array.from({ length: 30 }, (_, index) => `07:00 Morning ${120 + index}/77`),
  );
  expect(detailText).not.toContain('Private remark');
}, 120_000);
