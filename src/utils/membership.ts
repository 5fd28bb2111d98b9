import type { User } from '../types/api';

export function isMember({ membershipState }: Pick<User, 'membershipState'>): boolean {
  return membershipState === 'trial' || membershipState === 'active';
}
