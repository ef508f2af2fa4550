export function registerUserRoutes() {}
