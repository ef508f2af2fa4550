export function registerPolicyRoutes() {}
