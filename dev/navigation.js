// Direct navigation for tests and screenshots.

function findMainRoute(navigationRef) {
  return navigationRef.getRootState()?.routes.find((route) => route.name === "Main");
}

/** Returns whether the navigator of a signed-in member is mounted. */
export function hasMainRoute(navigationRef) {
  return navigationRef.isReady() && Boolean(findMainRoute(navigationRef)?.state);
}

/** Opens the stack route or drawer route called `name`. */
export function navigateToRoute(navigationRef, name, params) {
  const isDrawerRoute = findMainRoute(navigationRef)?.state.routeNames.includes(name);
  if (isDrawerRoute) {
    navigationRef.navigate("Main", { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
