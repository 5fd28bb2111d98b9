import type { AxiosInstance } from 'axios';
import type { SessionRequest, SessionResponse } from '../../types/api';

export async function createSession(
  http: AxiosInstance,
  request: SessionRequest,
): Promise<SessionResponse> {
  return (await http.post<SessionResponse>('/auth/session', request)).data;
}

export async function revokeSession(http: AxiosInstance): Promise<void> {
  await http.delete('/auth/session');
}
