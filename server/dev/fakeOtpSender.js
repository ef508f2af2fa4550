/** An OtpSender that logs and records each code. */
export function createFakeOtpSender(logger) {
  const messages = [];

  return {
    async send(phone, code) {
      messages.push({ phone, code });
      logger.info(`Sign-in code for ${phone}: ${code}`);
    },
    getLatestCode: (phone) => messages.findLast((message) => message.phone === phone)?.code,
    getLatestMessage: () => messages.at(-1),
  };
}
