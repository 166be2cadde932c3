import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import { TEST_NOW, TEST_TODAY } from '@/testing/builders';

import {
  canSubscriptionRenew,
  getSubscriptionStatus,
  type SubscriptionStatus,
} from './subscriptionStatus';

const RENEWING: Entitlement = {
  ...FREE_ENTITLEMENT,
  pro: true,
  product: 'monthly',
  expiresAt: TEST_NOW + 1,
  willRenew: true,
};

test.each<[string, Entitlement, SubscriptionStatus]>([
  ['no purchase', FREE_ENTITLEMENT, { kind: 'free' }],
  ['a lapse', { ...FREE_ENTITLEMENT, hasLapsed: true }, { kind: 'lapsed' }],
  ['a hold', { ...FREE_ENTITLEMENT, hasLapsed: true, isSuspended: true }, { kind: 'suspended' }],
  ['lifetime', { ...FREE_ENTITLEMENT, pro: true, product: 'lifetime' }, { kind: 'lifetime' }],
  ['renewal on', RENEWING, { kind: 'renewsOn', date: TEST_TODAY }],
  ['renewal off', { ...RENEWING, willRenew: false }, { kind: 'endsOn', date: TEST_TODAY }],
  ['grace', { ...RENEWING, isInGracePeriod: true }, { kind: 'endsOn', date: TEST_TODAY }],
  ['unknown renewal', { ...RENEWING, willRenew: null }, { kind: 'active' }],
  ['a past cached expiry', { ...RENEWING, expiresAt: TEST_NOW - 1 }, { kind: 'active' }],
  ['Play with renewal on', { ...RENEWING, expiresAt: null }, { kind: 'active' }],
  ['Play with renewal off', { ...RENEWING, expiresAt: null, willRenew: false }, { kind: 'ending' }],
])('returns the status for %s', (_case, entitlement, expectedStatus) => {
  expect(getSubscriptionStatus(entitlement, TEST_NOW)).toEqual(expectedStatus);
});

test.each<[string, boolean, Entitlement]>([
  ['no purchase', false, FREE_ENTITLEMENT],
  ['renewal on', true, RENEWING],
  ['renewal off', false, { ...RENEWING, willRenew: false }],
  ['a hold', true, { ...FREE_ENTITLEMENT, isSuspended: true }],
])('canSubscriptionRenew for %s is %p', (_case, expectedResult, entitlement) => {
  expect(canSubscriptionRenew(entitlement)).toBe(expectedResult);
});
