import type { AxiosInstance } from 'axios';
import type { Run, RunPage, SyncRequest, SyncResponse } from '../../types/api';

function buildRunPath(runId: string): string {
  return `/runs/${encodeURIComponent(runId)}`;
}

export async function fetchRunPage(http: AxiosInstance, cursor: string | null): Promise<RunPage> {
  return (await http.get<RunPage>('/runs', { params: { cursor } })).data;
}

export async function fetchRun(http: AxiosInstance, runId: string): Promise<Run> {
  return (await http.get<Run>(buildRunPath(runId))).data;
}

export async function uploadRuns(http: AxiosInstance, request: SyncRequest): Promise<SyncResponse> {
  return (await http.post<SyncResponse>('/runs/sync', request)).data;
}

export async function hideRun(http: AxiosInstance, runId: string): Promise<Run> {
  return (await http.post<Run>(`${buildRunPath(runId)}/hide`)).data;
}

export async function unhideRun(http: AxiosInstance, runId: string): Promise<Run> {
  return (await http.post<Run>(`${buildRunPath(runId)}/unhide`)).data;
}
