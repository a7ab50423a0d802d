import { TurboModuleRegistry, type TurboModule } from 'react-native';
import releaseConfiguration from '../../../release.config.json';

const DEVELOPMENT_API_PORT = 8000;
const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

export interface Configuration {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  /** Empty when crash reporting is off. */
  sentryDsn: string;
}

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

export function parseReleaseConfiguration({
  apiBaseUrl,
  sentryDsn,
}: Partial<Configuration>): Configuration {
  if (!apiBaseUrl || !HTTPS_BASE_URL_PATTERN.test(apiBaseUrl)) {
    throw new Error(
      `apiBaseUrl in release.config.json must be an https:// URL; got "${apiBaseUrl ?? ''}".`,
    );
  }
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    sentryDsn: sentryDsn ?? '',
  };
}

function getDebugConfiguration(): Configuration {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const metroHost = new URL(scriptURL).hostname;
  if (!metroHost) {
    throw new Error(
      `A debug build must load its bundle from Metro; scriptURL is "${scriptURL}".`,
    );
  }
  return {
    apiBaseUrl: `http://${metroHost}:${DEVELOPMENT_API_PORT}`,
    sentryDsn: '',
  };
}

export function loadConfiguration(): Configuration {
  return __DEV__
    ? getDebugConfiguration()
    : parseReleaseConfiguration(releaseConfiguration);
}
