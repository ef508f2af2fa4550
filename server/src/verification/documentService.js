import { recordAdminAction } from '../audit/auditQueries.js';
import { lockCaller } from '../auth/authentication.js';
import { ApiError } from '../http/apiError.js';
import { endAvailability } from '../trips/tripParticipation.js';
import { lockAccount } from '../users/accountQueries.js';
import { findUser } from '../users/userQueries.js';
import { deleteDocuments, listDocuments, readDocument, saveDocument } from './documentStorage.js';
import { reencodeImage } from './reencodeImage.js';
import { findSubmission, markPending, updateDocumentFiles } from './verificationQueries.js';

/**
 * Stores both images, deletes those that they replace and queues the driver for review.
 *
 * @param {{ selfie: Buffer, idImage: Buffer }} uploads
 */
export async function submitDocuments(context, caller, uploads) {
  const { config, database } = context;
  const selfie = await reencodeImage('selfie', uploads.selfie);
  const idImage = await reencodeImage('idImage', uploads.idImage);

  const { user, replacedFiles } = await database.runTransaction(async (transaction) => {
    const { name } = await lockCaller(transaction, caller);
    const { plate } = await findSubmission(transaction, caller.id);
    if (!name || !plate) throw new ApiError('profile_incomplete');

    // Written and listed under the user's lock, so a concurrent upload's files are never deleted.
    const selfieFile = await saveDocument(config, caller.id, selfie);
    const idImageFile = await saveDocument(config, caller.id, idImage);
    const storedFiles = await listDocuments(config, caller.id);

    await endAvailability(context, transaction, caller.id);
    await updateDocumentFiles(transaction, caller.id, { selfieFile, idImageFile });
    await markPending(transaction, caller.id);
    return {
      user: await findUser(transaction, caller.id),
      replacedFiles: storedFiles.filter((file) => file !== selfieFile && file !== idImageFile),
    };
  });

  await deleteDocuments(config, caller.id, replacedFiles);
  return user;
}

/** Returns the JPEG of `kind` (`selfie` or `idImage`), and records who viewed it. */
export function viewDocument({ config, database }, { adminId, userId, kind }) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, userId);
    const submission = await findSubmission(transaction, userId);
    const fileName = kind === 'selfie' ? submission?.selfieFile : submission?.idImageFile;
    if (!fileName) throw new ApiError('not_found');

    await recordAdminAction(transaction, { adminId, action: 'view_document', targetId: userId });
    return readDocument(config, userId, fileName);
  });
}
