import type { components } from './api.generated';

type Schemas = components['schemas'];

export type EntitlementRequest = Schemas['EntitlementRequest'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type HealthAccessUpdate = Schemas['HealthAccessUpdate'];
export type HistoryPage = Schemas['HistoryPage'];
export type HistoryWeek = Schemas['HistoryWeek'];
export type Home = Schemas['Home'];
export type HomeTeam = Schemas['HomeTeam'];
export type Matchup = Schemas['Matchup'];
export type MatchupTeam = Schemas['MatchupTeam'];
export type NameReport = Schemas['NameReport'];
export type ParticipationUpdate = Schemas['ParticipationUpdate'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type Recap = Schemas['Recap'];
export type RejectedRun = Schemas['RejectedRun'];
export type Run = Schemas['Run'];
export type RunPage = Schemas['RunPage'];
export type RunTarget = Schemas['RunTarget'];
export type SessionRequest = Schemas['SessionRequest'];
export type SessionResponse = Schemas['SessionResponse'];
export type Slot = Schemas['Slot'];
export type SyncedRun = Schemas['SyncedRun'];
export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type User = Schemas['User'];

export type AuthProvider = User['authProvider'];
export type MembershipState = User['membershipState'];
export type ServerErrorCode = ErrorResponse['error']['code'];
export type Units = User['units'];
