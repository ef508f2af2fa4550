async function sendPushMessage({ pushGateway, logger }, driverId, tripId) {
  try {
    await pushGateway.send(driverId, { type: 'trip_offer', tripId });
  } catch (error) {
    logger.warn({ err: error, tripId }, 'Push gateway failed to send a trip offer');
  }
}

/** Alerts each driver after the commit. The push is not awaited, so it cannot delay an order. */
export function publishOpenedOffers(context, transaction, openedOffers) {
  transaction.afterCommit(() => {
    for (const { driverId, tripOffer } of openedOffers) {
      context.realtime.emitToUser(driverId, 'trip:offer', tripOffer);
    }
    for (const { driverId, tripOffer } of openedOffers) {
      sendPushMessage(context, driverId, tripOffer.tripId);
    }
  });
}

export function publishClosedOffers({ realtime }, transaction, closedOffers) {
  transaction.afterCommit(() => {
    for (const { driverId, tripId, reason } of closedOffers) {
      realtime.emitToUser(driverId, 'offer:closed', { tripId, reason });
    }
  });
}
