import { useTranslation } from 'react-i18next';

import type { Activity } from '@/api/generated/api.schemas';
import { useMembers } from '@/hooks/useMembers';

/** Returns who did what: "Ken changed Cooking". A kind that a newer server added is "a change". */
export function useActivitySentence(activity: Activity): string {
  const { t } = useTranslation('activity');
  const { getMember } = useMembers();
  const { kind, actorId, subjectUserId, before, after } = activity;

  function describeCosts(): string {
    if (getMember(subjectUserId).isSelf) return t('subjects.ownCosts');
    return subjectUserId === actorId
      ? t('subjects.actorCosts')
      : t('subjects.memberCosts', { name: getMember(subjectUserId).label });
  }

  return t([`sentences.${kind}`, 'unknownKind'], {
    actor: getMember(actorId).label,
    subject: after.choreName ?? before.choreName ?? describeCosts(),
  });
}
