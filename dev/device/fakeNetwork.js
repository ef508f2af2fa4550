import { createStore } from 'zustand';

const state = createStore(() => ({ isOnline: true }));

export const fakeNetwork = {
  state,
  subscribe(listener) {
    listener(state.getState().isOnline);
    return state.subscribe(({ isOnline }) => listener(isOnline));
  },
};
