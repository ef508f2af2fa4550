/** Width over height of an ID-1 card, the format of the national ID. */
export const ID_CARD_ASPECT_RATIO = 85.6 / 54;

/** The camera and the photo's width over height, for each kind of document. */
export const CAMERA_OPTIONS_BY_DOCUMENT_KIND = {
  selfie: { facing: 'front', aspectRatio: 3 / 4 },
  idImage: { facing: 'back', aspectRatio: 4 / 3 },
};
