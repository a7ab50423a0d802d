import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import '../localization/i18n';
import { ServicesContext } from '../services/ServicesContext';
import { useSaveAction } from './useSaveAction';

async function renderSaveAction(write: () => Promise<void>) {
  const services = createFakeServices();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const { result } = await renderHook(() => useSaveAction(write), { wrapper });
  return { result, services };
}

it('writes once on a double tap', async () => {
  const write = jest.fn(() => Promise.resolve());
  const { result } = await renderSaveAction(write);
  await act(() => Promise.all([result.current.save(), result.current.save()]));
  expect(write).toHaveBeenCalledTimes(1);
});

it('reports a failed write', async () => {
  const error = new Error('Storage is full.');
  const { result, services } = await renderSaveAction(() =>
    Promise.reject(error),
  );
  await act(() => result.current.save());
  expect(services.crashReporter.errors).toEqual([error]);
});

it('allows a retry after a failed write', async () => {
  const write = jest.fn().mockRejectedValueOnce(new Error('Storage is full.'));
  const { result } = await renderSaveAction(write);
  await act(() => result.current.save());
  await act(() => expect(result.current.save()).resolves.toBe(true));
});
