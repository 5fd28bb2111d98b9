import { create as createAxios } from 'axios';
import Constants from 'expo-constants';
import { devDevice } from './devDevice';

interface DevClockResponse {
  now: string;
  /** The first instant at which the current week is final and Monday has begun in every zone. */
  nextWeekAt: string;
}

const API_PORT = (process.env.EXPO_PUBLIC_DEV_API_PORT as string | undefined) ?? '3000';
// A phone reaches the server at the host that served the bundle. A browser has no hostUri.
const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;

export const devApiBaseUrl = `http://${bundleHost}:${API_PORT}`;

const http = createAxios({ baseURL: `${devApiBaseUrl}/dev`, timeout: 30_000 });

function setDeviceClock({ now }: DevClockResponse): void {
  devDevice.setState({ clockOffsetMs: Date.parse(now) - Date.now() });
}

export async function synchronizeClock(): Promise<DevClockResponse> {
  const { data } = await http.get<DevClockResponse>('/clock');
  setDeviceClock(data);
  return data;
}

export async function advanceClock(now: string): Promise<void> {
  setDeviceClock((await http.post<DevClockResponse>('/clock', { now })).data);
}

export async function resetServer(): Promise<void> {
  setDeviceClock((await http.post<DevClockResponse>('/reset', { scenario: 'demo' })).data);
}
