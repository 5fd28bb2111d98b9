import type { AxiosInstance } from 'axios';
import type {
  EntitlementRequest,
  HealthAccessUpdate,
  ParticipationUpdate,
  ProfileUpdate,
  User,
} from '../../types/api';

export async function fetchUser(http: AxiosInstance): Promise<User> {
  return (await http.get<User>('/me')).data;
}

export async function saveProfile(http: AxiosInstance, profile: ProfileUpdate): Promise<User> {
  return (await http.put<User>('/me', profile)).data;
}

export async function saveHealthAccess(
  http: AxiosInstance,
  update: HealthAccessUpdate,
): Promise<User> {
  return (await http.put<User>('/me/health-access', update)).data;
}

export async function saveParticipation(
  http: AxiosInstance,
  update: ParticipationUpdate,
): Promise<User> {
  return (await http.put<User>('/me/participation', update)).data;
}

export async function submitEntitlement(
  http: AxiosInstance,
  request: EntitlementRequest,
): Promise<User> {
  return (await http.put<User>('/me/entitlement', request)).data;
}

export async function deleteUser(http: AxiosInstance): Promise<void> {
  await http.delete('/me');
}
