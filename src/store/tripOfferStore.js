import { create } from 'zustand';

/** The trip offer service empties it, and stops each alert, when the driver leaves duty. */
export const useTripOfferStore = create(() => ({
  /** @type {import('../api/schema').TripOffer[]} The open offers, in order of arrival. */
  tripOffers: [],
  /** The trip whose accept request is in flight. */
  acceptingTripId: null,
}));

export const getTripOffers = () => useTripOfferStore.getState().tripOffers;

export const findTripOffer = (tripId) => getTripOffers().find((offer) => offer.tripId === tripId);
export const useHasTripOffers = () => useTripOfferStore((state) => state.tripOffers.length > 0);
