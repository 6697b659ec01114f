import { formatDate } from './format';

/** @param {import('../services/api/schema').SchemaProfile} profile */
export function hasPremium({ premiumTier, premiumUntil }, today) {
  return premiumTier === 'lifetime' || (premiumTier !== 'free' && premiumUntil >= today);
}

export function describePlan(profile, today) {
  if (profile.premiumTier === 'free') return 'Free plan';
  if (profile.premiumTier === 'lifetime') return 'Premium for life';
  return `Premium ${hasPremium(profile, today) ? 'until' : 'ended'} ${formatDate(profile.premiumUntil)}`;
}
