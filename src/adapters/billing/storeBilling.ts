import Constants from 'expo-constants';
import { Platform } from 'react-native';
import {
  requirePlayBillingModule,
  requireStoreKitBillingModule,
} from '../../../modules/store-billing';
import { createAppStoreBilling } from './appStoreBilling';
import type { Billing } from './billing';
import { createGooglePlayBilling } from './googlePlayBilling';

export function createStoreBilling(): Billing {
  if (Platform.OS === 'ios') {
    return createAppStoreBilling(requireStoreKitBillingModule());
  }
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) {
    throw new Error('android.package is missing from the app config');
  }
  return createGooglePlayBilling(requirePlayBillingModule(), packageName);
}
