export function registerAuditRoutes() {}
