import { isTripActive } from '../utils/tripStatus';
import { useCurrentTripStore } from './currentTripStore';
import { createPersistedStore } from './persistedStore';
import { resetWithSession } from './sessionStore';

export const DRAFT_MAX_AGE_MS = 60 * 60_000;

/** @typedef {{ lat: number, lng: number, address?: string }} DraftStop A map pin has no address. */

/** The order that the customer is preparing. */
export const useOrderDraftStore = createPersistedStore(
  {
    /** @type {DraftStop | null} */
    pickup: null,
    /** @type {DraftStop | null} */
    dropoff: null,
    loadNote: '',
    /** False while `pickup` follows the phone's position. */
    isPickupManual: false,
    updatedAtMs: null,
  },
  { name: 'orderDraft' },
);

export const getOrderDraft = () => useOrderDraftStore.getState();

/** @param {'pickup' | 'dropoff'} kind */
export const useDraftStop = (kind) => useOrderDraftStore((draft) => draft[kind]);

function updateDraft(changes) {
  useOrderDraftStore.setState({ ...changes, updatedAtMs: Date.now() });
}

function clearDraft() {
  useOrderDraftStore.setState(useOrderDraftStore.getInitialState());
}

/**
 * Sets a stop that the user chose.
 *
 * @param {'pickup' | 'dropoff'} kind
 * @param {DraftStop} stop
 */
export function setDraftStop(kind, stop) {
  updateDraft(kind === 'pickup' ? { pickup: stop, isPickupManual: true } : { dropoff: stop });
}

/** Sets the pick-up from the phone's position, or removes it when `point` is null. */
export function setAutomaticPickup(point) {
  updateDraft({ pickup: point, isPickupManual: false });
}

export function clearDropoff() {
  updateDraft({ dropoff: null });
}

export function setLoadNote(loadNote) {
  updateDraft({ loadNote });
}

/** @param {import('../api/schema').Trip} trip */
export function fillDraftFromTrip({ pickup, dropoff, loadNote }) {
  updateDraft({ pickup, dropoff, loadNote: loadNote ?? '', isPickupManual: true });
}

/** Clears a draft older than `DRAFT_MAX_AGE_MS`, whose pick-up the customer has probably left. */
export function discardStaleDraft() {
  const { updatedAtMs } = getOrderDraft();
  if (updatedAtMs !== null && Date.now() - updatedAtMs > DRAFT_MAX_AGE_MS) clearDraft();
}

resetWithSession(useOrderDraftStore);

// The order's reply can be lost, so the arrival of a new trip by any channel clears the draft.
useCurrentTripStore.subscribe(({ trip }, { trip: previousTrip }) => {
  if (isTripActive(trip) && trip.id !== previousTrip?.id) clearDraft();
});
