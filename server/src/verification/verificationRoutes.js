export function registerVerificationRoutes() {}
