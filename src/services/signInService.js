import { logIn, sendOtp } from '../api/accountApi';
import { SESSION_ERROR_CODES } from '../api/apiError';
import { getServerTime } from '../api/serverClock';
import { useConsentStore } from '../store/consentStore';
import { endSession, startSession } from '../store/sessionStore';
import { useSignInStore } from '../store/signInStore';

async function createSession({ phone, role, shouldSavePhone }, code) {
  const { consentVersion } = useConsentStore.getState();
  startSession(await logIn({ phone, role, consentVersion, code }));
  useSignInStore.setState({
    savedPhone: shouldSavePhone ? phone : null,
    draft: null,
    otpChallenge: null,
  });
}

function createOtpChallenge(resendDelaySec, sendErrorCode) {
  const resendAt = new Date(getServerTime() + resendDelaySec * 1000).toISOString();
  return { resendAt, sendErrorCode };
}

/** A failed send gives a challenge too, since an earlier code stays valid. */
async function requestOtpChallenge(phone) {
  try {
    const { resendAfterSec } = await sendOtp(phone);
    return createOtpChallenge(resendAfterSec, null);
  } catch (error) {
    if (SESSION_ERROR_CODES.includes(error.code)) throw error;
    return createOtpChallenge(error.details.retryAfterSec ?? 0, error.code);
  }
}

/**
 * Signs in, or opens Code entry when the server asks for a code. The server decides, since an
 * administrator needs a code even while `otpEnabled` is false.
 *
 * @param {import('../store/signInStore').SignInDraft} draft
 */
export async function signInWithPhone(draft) {
  try {
    await createSession(draft);
  } catch (error) {
    if (error.code !== 'otp_required') throw error;
    useSignInStore.setState({ draft, otpChallenge: await requestOtpChallenge(draft.phone) });
  }
}

export function signInWithCode(code) {
  return createSession(useSignInStore.getState().draft, code);
}

export async function resendCode() {
  const { draft, otpChallenge: challengeAtRequest } = useSignInStore.getState();
  const otpChallenge = await requestOtpChallenge(draft.phone);
  // The user may have signed in or left Code entry during the request.
  if (useSignInStore.getState().otpChallenge === challengeAtRequest) {
    useSignInStore.setState({ otpChallenge });
  }
}

/** Returns from the screen of a disabled account to Phone sign-in. */
export function dismissRestriction() {
  useSignInStore.setState({ draft: null, otpChallenge: null });
  endSession();
}
