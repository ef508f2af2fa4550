export function registerAdminTripRoutes() {}
