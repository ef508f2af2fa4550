import { create } from 'zustand';

/** @import { Photo } from '../device/photoFiles' */

/** The driver's captured photos. Outside the screen, so that leaving it loses nothing. */
export const useVerificationStore = create(() => ({
  /** @type {Photo | null} */
  selfie: null,
  /** @type {Photo | null} */
  idImage: null,
  /** @type {number | null} From 0 to 1 during an upload. */
  uploadProgress: null,
}));

/** @param {'selfie' | 'idImage'} documentKind */
export function setDocumentPhoto(documentKind, photo) {
  useVerificationStore.setState({ [documentKind]: photo });
}
