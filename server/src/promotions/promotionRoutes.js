export function registerPromotionRoutes() {}
