import { render, screen } from '@testing-library/react-native';
import { SMALL_WINDOW, setWindow } from '../../test/actions/window';
import { Badge } from './Badge';
import { ListRow } from './ListRow';

async function renderRowBody(props) {
  await setWindow({ ...SMALL_WINDOW, fontScale: 1 });
  await render(
    <ListRow
      title="Candesartan"
      subtitle="5 mg"
      trailing={<Badge label="Skipped" />}
      {...props}
    />,
  );
  return screen.getByText('Candesartan').parent.parent;
}

it('keeps trailing content beside the texts by default', async () => {
  expect(await renderRowBody({})).not.toHaveStyle({ flexWrap: 'wrap' });
});

it('wraps trailing content when isTrailingWrappable is set', async () => {
  expect(await renderRowBody({ isTrailingWrappable: true })).toHaveStyle({
    flexWrap: 'wrap',
  });
});
