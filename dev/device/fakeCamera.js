import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createStore } from 'zustand';

const state = createStore(() => ({
  permission: 'granted',
  /** The status that a permission prompt results in. */
  promptResult: 'granted',
  canStart: true,
  canCapture: true,
  /** The photos that a phone would hold as files. */
  storedPhotoUris: [],
}));

async function createEmptyPhoto(facing) {
  const uri = `file:///photos/${facing}-${state.getState().storedPhotoUris.length}.jpg`;
  return { uri, formPart: uri };
}

/** Shows `children`, and captures what `createPhoto(facing)` resolves to. */
export function FakeViewfinder({
  ref,
  facing,
  onReady,
  onError,
  createPhoto = createEmptyPhoto,
  children = null,
}) {
  const reportStart = useEffectEvent(() => (state.getState().canStart ? onReady() : onError()));
  useEffect(() => {
    reportStart();
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!state.getState().canCapture) throw new Error('canCapture is false');
      const photo = await createPhoto(facing);
      state.setState(({ storedPhotoUris }) => ({
        storedPhotoUris: [...storedPhotoUris, photo.uri],
      }));
      return photo;
    },
  }));

  return children;
}

export const fakeCamera = {
  state,
  Viewfinder: FakeViewfinder,
  async deletePhotos() {
    state.setState({ storedPhotoUris: [] });
  },
  async getPermission() {
    return state.getState().permission;
  },
  async requestPermission() {
    const { permission, promptResult } = state.getState();
    if (permission === 'denied') state.setState({ permission: promptResult });
    return state.getState().permission;
  },
};
