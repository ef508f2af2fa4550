export function createFakePushGateway() {}
