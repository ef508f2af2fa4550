import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { API_URL } from '../../src/constants/environment';

const POLL_INTERVAL_MS = 1_500;

// Not the app's client, which is cleared on every sign-out.
const panelQueryClient = new QueryClient();

async function fetchLatestOtp() {
  const response = await axios.get(`${API_URL}/dev/latest-otp`);
  return response.data;
}

/** Polls for the `{ phone, code }` that the dev server's fake OtpSender sent last. */
export function useLatestOtp() {
  return useQuery(
    { queryKey: ['otp'], queryFn: fetchLatestOtp, refetchInterval: POLL_INTERVAL_MS, retry: false },
    panelQueryClient,
  );
}
