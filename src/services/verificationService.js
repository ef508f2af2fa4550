import { uploadDocuments } from '../api/verificationApi';
import { onSessionReset, setCurrentUser, useSessionStore } from '../store/sessionStore';
import { useVerificationStore } from '../store/verificationStore';
import { logError } from '../utils/logError';
import { getDevice } from './deviceService';

function discardPhotos() {
  useVerificationStore.setState(useVerificationStore.getInitialState());
  getDevice()
    .camera.deletePhotos()
    .catch((error) => logError('deletePhotos', error));
}

function handleUploadProgress(uploadProgress) {
  // Axios throttles progress events, so the last one can follow the end of the upload.
  const isUploading = useVerificationStore.getState().uploadProgress !== null;
  if (isUploading) useVerificationStore.setState({ uploadProgress });
}

/** Uploads both captured photos. A failure keeps them for another attempt. */
export async function submitDocuments() {
  const { selfie, idImage } = useVerificationStore.getState();
  const formParts = { selfie: selfie.formPart, idImage: idImage.formPart };
  useVerificationStore.setState({ uploadProgress: 0 });
  try {
    setCurrentUser(await uploadDocuments(formParts, handleUploadProgress));
  } finally {
    useVerificationStore.setState({ uploadProgress: null });
  }
}

const isReviewPending = ({ user }) => user?.driverProfile?.verification === 'pending';

/** Deletes the captured photos at launch, on a session reset, and once the server has them. */
export function startVerificationService() {
  discardPhotos();
  onSessionReset(discardPhotos);
  // Follows the user and not the upload's reply, which can be lost after the server stored them.
  useSessionStore.subscribe((session, previousSession) => {
    if (isReviewPending(session) && !isReviewPending(previousSession)) discardPhotos();
  });
}
