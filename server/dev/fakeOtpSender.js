/** An OtpSender that logs each code and keeps the latest one per E.164 phone. */
export function createFakeOtpSender(logger) {
  const codesByPhone = new Map();

  return {
    async send(phone, code) {
      codesByPhone.set(phone, code);
      logger.info(`Sign-in code for ${phone}: ${code}`);
    },
    getLatestCode: (phone) => codesByPhone.get(phone),
  };
}
