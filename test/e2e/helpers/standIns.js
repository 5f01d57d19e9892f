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
