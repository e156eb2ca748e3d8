import type { AppDriver } from '../../browser/support/AppDriver';

/** One state of the app, for the screenshots and the accessibility tests. */
export interface Scene {
  /** Defaults to the sample documents. */
  documents?: Parameters<AppDriver['launch']>[0];
  tab?: Parameters<AppDriver['openTab']>[0];
  /** Runs after `tab` is open. */
  prepare?(app: AppDriver, strings: AppDriver['strings']): Promise<unknown>;
}
