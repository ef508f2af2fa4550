import { createPersistedStore } from './persistedStore';

/**
 * @typedef {{ phone: string, role: 'customer' | 'driver', shouldSavePhone: boolean }} SignInDraft
 * @typedef {{ resendAt: string, sendErrorCode: string | null }} OtpChallenge
 */

/** Persisted, because Android may kill the app while the user reads the code in WhatsApp. */
export const useSignInStore = createPersistedStore(
  {
    /** @type {string | null} In the form `01XXXXXXXXX`. */
    savedPhone: null,
    /** @type {SignInDraft | null} The submitted form of a sign-in that needs a code. */
    draft: null,
    /** @type {OtpChallenge | null} Code entry is shown while this is set. */
    otpChallenge: null,
  },
  {
    name: 'signIn',
    // The number of an abandoned sign-in must not outlive the launch.
    partialize: (state) => ({ ...state, draft: state.otpChallenge ? state.draft : null }),
  },
);

/** Keeps the draft, so that the user can correct the number. */
export function cancelOtpChallenge() {
  useSignInStore.setState({ otpChallenge: null });
}

export function clearSavedPhone() {
  useSignInStore.setState({ savedPhone: null });
}
