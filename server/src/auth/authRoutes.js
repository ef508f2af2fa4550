export function registerAuthRoutes() {}
