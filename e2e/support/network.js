// Each function intercepts the API requests that match `pattern`, a RegExp tested against "METHOD /path", and
// resolves to a function that ends the interception.

async function interceptRequests(app, pattern, handleRoute) {
  let isActive = true;
  await app.page.route(`${app.apiUrl}/**`, (route, request) => {
    const isMatch = isActive && pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
    return isMatch ? handleRoute(route) : route.fallback();
  });
  return () => {
    isActive = false;
  };
}

/** The requests never reach the server. */
export function failRequests(app, pattern) {
  return interceptRequests(app, pattern, (route) => route.abort());
}

/** The server handles the requests, but its replies never reach the app. */
export function dropReplies(app, pattern) {
  return interceptRequests(app, pattern, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

async function interceptUntilReleased(app, pattern, handleRoute) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const endInterception = await interceptRequests(app, pattern, (route) => handleRoute(route, released));
  return () => {
    endInterception();
    release();
  };
}

/** The requests wait, and reach the server when the interception ends. */
export function holdRequests(app, pattern) {
  return interceptUntilReleased(app, pattern, (route, released) => released.then(() => route.continue()));
}

/** The server handles the requests at once; its replies reach the app when the interception ends. */
export function holdReplies(app, pattern) {
  return interceptUntilReleased(app, pattern, async (route, released) => {
    const [response] = await Promise.all([route.fetch(), released]);
    await route.fulfill({ response });
  });
}

/** For `beforeLoad`: the live socket opens but stays silent, so the app learns of a change only from a reply. */
export function disableLiveUpdates(page) {
  return page.routeWebSocket(/\/live$/, () => {});
}
