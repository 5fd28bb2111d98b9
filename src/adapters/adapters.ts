import type { AxiosAdapter } from 'axios';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { HealthReader } from './health/healthReader';
import type { IdentityProvider } from './identity/identityProvider';
import type { ReminderScheduler } from './reminders/reminderScheduler';
import type { TokenStorage } from './tokenStorage';

/** The app's external dependencies. An entry point injects them. */
export interface Adapters {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  healthReader: HealthReader;
  identityProvider: IdentityProvider;
  reminderScheduler: ReminderScheduler;
  tokenStorage: TokenStorage;
}
