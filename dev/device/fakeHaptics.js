import { createStore } from 'zustand';

const state = createStore(() => ({ playedKinds: [] }));

export const fakeHaptics = {
  state,
  playFeedback(kind) {
    state.setState(({ playedKinds }) => ({ playedKinds: [...playedKinds, kind] }));
  },
};
