export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Matches text on the top screen only: the screens under it stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function setFakeState(page, name, state) {
  return page.evaluate((fake) => globalThis.fakeDevice[fake.name].state.setState(fake.state), {
    name,
    state,
  });
}

export function getFakeState(page, name) {
  return page.evaluate((fakeName) => globalThis.fakeDevice[fakeName].state.getState(), name);
}

/** Holds every request to `pathname` unanswered, until `page.unrouteAll()`. */
export function stallRequests(page, pathname) {
  return page.route(
    (url) => url.pathname === pathname,
    () => {},
  );
}

/** Fails every request to `pathname` with a network error, until `page.unrouteAll()`. */
export function failRequests(page, pathname) {
  return page.route(
    (url) => url.pathname === pathname,
    (route) => route.abort(),
  );
}

export async function openMenuItem(page, name) {
  await getButton(page, 'القائمة').click();
  await getButton(page, name).click();
}
