import { requireRole } from '../auth/authentication.js';
import { listAllPromotions, listCurrentPromotions } from './promotionQueries.js';
import { createPromotion, deletePromotion, updatePromotion } from './promotionService.js';

export function registerPromotionRoutes(app, { database }) {
  app.get('/promotions', requireRole('customer', 'driver'), async ({ caller, query }, response) => {
    const filter = { audience: caller.role, now: new Date(), cursor: query.cursor };
    response.json(await listCurrentPromotions(database, filter));
  });

  app.get('/admin/promotions', async ({ query }, response) => {
    response.json(await listAllPromotions(database, query.cursor));
  });

  app.post('/admin/promotions', async ({ caller, body }, response) => {
    const promotion = await createPromotion(database, { adminId: caller.id, fields: body });
    response.status(201).json(promotion);
  });

  app.put('/admin/promotions/:id', async ({ caller, params, body }, response) => {
    const update = { adminId: caller.id, promotionId: params.id, fields: body };
    response.json(await updatePromotion(database, update));
  });

  app.delete('/admin/promotions/:id', async ({ caller, params }, response) => {
    await deletePromotion(database, { adminId: caller.id, promotionId: params.id });
    response.status(204).end();
  });
}
