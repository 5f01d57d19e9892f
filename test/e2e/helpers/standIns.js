import { restartApp } from './app';

/** Calls `methodName` of the preview's `platform[adapterName]`. */
export const callStandIn = (page, adapterName, methodName, ...args) =>
  page.evaluate(
    ([adapter, method, values]) =>
      window.twoply.platform[adapter][method](...values),
    [adapterName, methodName, args],
  );

/** Answers the app's GET requests to the local API's `path` with `response`. */
export const mockApiResponse = (page, path, response) =>
  page.route(
    url => url.pathname === path,
    route =>
      route.request().method() === 'GET'
        ? route.fulfill({
            headers: { 'access-control-allow-origin': '*' },
            ...response,
          })
        : route.fallback(),
  );

/** Makes later calls to `methodNames` of `platform[adapterName]` never settle. */
export const suspendStandIn = (page, adapterName, methodNames) =>
  page.evaluate(
    ([adapter, methods]) => {
      for (const method of methods) {
        window.twoply.platform[adapter][method] = () => new Promise(() => {});
      }
    },
    [adapterName, methodNames],
  );

/** Leaves the app's requests to the local API's `path` unanswered. */
export const suspendApiRequests = (page, path) =>
  page.route(
    url => url.pathname === path,
    () => {},
  );

/**
 * Gives the platform an Android phone's capabilities until the next restart.
 * `Platform.OS` is unchanged.
 */
export const injectAndroidStandIns = async page => {
  // The app reads the lock method at launch.
  await callStandIn(page, 'appLock', 'setOptions', { method: 'fingerprint' });
  await restartApp(page);
  await page.evaluate(() => {
    const { platform } = window.twoply;
    platform.health = null;
    platform.cloudKit = null;
    platform.systemSurfaces.hasLiveActivity = false;
  });
};

/**
 * Restarts the app with database queries that fail, or with `isSuspended` never
 * settle, from its first screen on. The tabs are preloaded later than that.
 */
export const restartWithQueryFault = async (
  page,
  { isSuspended = false } = {},
) => {
  await page.addInitScript(shouldSuspend => {
    new MutationObserver((_, observer) => {
      if (document.querySelector('[role=tab]')) {
        observer.disconnect();
        window.twoply.platform.database.query = () =>
          shouldSuspend
            ? new Promise(() => {})
            : Promise.reject(new Error('Simulated query failure'));
      }
    }).observe(document, { childList: true, subtree: true });
  }, isSuspended);
  await restartApp(page);
};
