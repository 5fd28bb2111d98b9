import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  MyRuns: undefined;
  History: undefined;
  You: undefined;
};

export type StackParams = {
  HealthConsent: undefined;
  ProfileSetup: undefined;
  Membership: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Matchup: { weekId: string };
  RunDetail: { runId: string };
  ScoringGuide: undefined;
  SyncHelp: undefined;
  HealthSettings: undefined;
  EditProfile: undefined;
  Participation: undefined;
  DeleteAccount: undefined;
};

export type RouteProps<RouteName extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  RouteName
>;
