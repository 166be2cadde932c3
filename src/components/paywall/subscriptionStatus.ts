import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { Entitlement } from '@/domain/entitlement';

export type SubscriptionStatus =
  | { kind: 'free' | 'lapsed' | 'suspended' | 'lifetime' }
  /** A subscription with no date to show: Play gives none, and a cached one can be past. */
  | { kind: 'active' | 'ending' }
  | { kind: 'renewsOn' | 'endsOn'; date: CalendarDate };

/** A state that only the store's subscription page can correct. */
export type SubscriptionProblem = 'grace' | 'suspended' | 'redundant';

export function getSubscriptionStatus(entitlement: Entitlement, now: number): SubscriptionStatus {
  const { pro, product, expiresAt, willRenew, isInGracePeriod } = entitlement;
  if (entitlement.isSuspended) return { kind: 'suspended' };
  if (!pro) return { kind: entitlement.hasLapsed ? 'lapsed' : 'free' };
  if (product === 'lifetime') return { kind: 'lifetime' };

  if (expiresAt !== null && expiresAt > now) {
    const date = toCalendarDate(expiresAt);
    if (isInGracePeriod || willRenew === false) return { kind: 'endsOn', date };
    if (willRenew) return { kind: 'renewsOn', date };
  }
  return { kind: willRenew === false ? 'ending' : 'active' };
}

export function findSubscriptionProblem(entitlement: Entitlement): SubscriptionProblem | null {
  if (entitlement.isSuspended) return 'suspended';
  if (entitlement.isInGracePeriod) return 'grace';
  return entitlement.redundantSubscription ? 'redundant' : null;
}

/** True when the store can charge for a subscription again. A suspended one can resume. */
export function canSubscriptionRenew(entitlement: Entitlement): boolean {
  return entitlement.isSuspended || (isSubscribed(entitlement) && entitlement.willRenew !== false);
}

export function isSubscribed({ pro, product }: Entitlement): boolean {
  return pro && product !== 'lifetime';
}
