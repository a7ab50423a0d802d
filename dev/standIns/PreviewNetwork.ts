import { FakeNetwork } from '../../test/fakes/FakeNetwork';

const IS_ONLINE_KEY = 'preview.isOnline';

/** Keeps its state across a reload, so that the app can start offline. */
export class PreviewNetwork extends FakeNetwork {
  constructor() {
    super();
    super.setOnline(sessionStorage.getItem(IS_ONLINE_KEY) !== 'false');
  }

  setOnline(isOnline: boolean): void {
    sessionStorage.setItem(IS_ONLINE_KEY, String(isOnline));
    super.setOnline(isOnline);
  }
}
