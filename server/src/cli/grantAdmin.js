import { OTP_LIFETIME_MINUTES } from '../auth/otpCodes.js';
import { grantAdminRole } from '../users/adminRoleService.js';
import { runAdminCommand } from './runAdminCommand.js';

await runAdminCommand('admin:grant', async (context, phone) => {
  const code = await grantAdminRole(context, phone);
  console.log(`Sign-in code: ${code} (works once, within ${OTP_LIFETIME_MINUTES} minutes)`);
  console.log(`${phone} is an administrator. Sign in to the app with this number and code.`);
});
