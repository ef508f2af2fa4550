import { revokeAdminRole } from '../users/adminRoleService.js';
import { runAdminCommand } from './runAdminCommand.js';

await runAdminCommand('admin:revoke', async (context, phone) => {
  await revokeAdminRole(context, phone);
  console.log(`${phone} is no longer an administrator, and is signed out.`);
});
