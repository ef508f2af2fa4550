export function registerDriverRoutes() {}
