export function registerAdminUserRoutes() {}
