import type { AxiosInstance } from 'axios';
import type { HistoryPage, Home, Matchup, NameReport } from '../../types/api';

export async function fetchHome(http: AxiosInstance): Promise<Home> {
  return (await http.get<Home>('/home')).data;
}

export async function fetchMatchup(http: AxiosInstance, weekId: string): Promise<Matchup> {
  return (await http.get<Matchup>(`/matchup/${weekId}`)).data;
}

export async function fetchHistoryPage(
  http: AxiosInstance,
  cursor: string | null,
): Promise<HistoryPage> {
  return (await http.get<HistoryPage>('/history', { params: { cursor } })).data;
}

export async function reportName(
  http: AxiosInstance,
  weekId: string,
  report: NameReport,
): Promise<void> {
  await http.post(`/matchup/${weekId}/reports`, report);
}

export async function dismissRecap(http: AxiosInstance, weekId: string): Promise<void> {
  await http.post(`/recap/${weekId}/dismiss`);
}
