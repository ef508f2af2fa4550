export function registerSettingsRoutes() {}
