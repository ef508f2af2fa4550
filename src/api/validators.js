import constraints from './constraints.json';

const LOCAL_PHONE_PATTERN = new RegExp(constraints.LocalPhone.pattern);

export const isValidLocalPhone = (phone) => LOCAL_PHONE_PATTERN.test(phone);
