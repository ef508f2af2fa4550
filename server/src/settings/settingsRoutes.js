import { getSettings } from './settingsQueries.js';
import { calculateExampleFare, updateSettings } from './settingsService.js';

export function registerSettingsRoutes(app, context) {
  const { cityMap, database } = context;

  app.get('/config', async (_request, response) => {
    const settings = await getSettings(database);
    response.json({
      otpEnabled: settings.otpEnabled,
      policyVersion: settings.policyVersion,
      supportNumber: settings.supportNumber,
      contractingNumber: settings.contractingNumber,
      serviceArea: cityMap.serviceArea,
      mapCredit: cityMap.credit,
    });
  });

  app.get('/admin/settings', async (_request, response) => {
    response.json(await getSettings(database));
  });

  app.patch('/admin/settings', async ({ caller, body }, response) => {
    response.json(await updateSettings(context, { adminId: caller.id, changes: body }));
  });

  app.get('/admin/settings/example-fare', (request, response) => {
    response.json(calculateExampleFare(request.query));
  });
}
