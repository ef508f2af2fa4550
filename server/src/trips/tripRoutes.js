export function registerTripRoutes() {}
