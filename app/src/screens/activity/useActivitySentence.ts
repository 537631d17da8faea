import { useTranslation } from 'react-i18next';

import type { Activity } from '@/api/generated/api.schemas';
import { useMembers } from '@/hooks/useMembers';

/** Returns who did what: "Ken changed Cooking". A kind that a newer server added is "a change". */
export function useActivitySentence(activity: Activity): string {
  const { t } = useTranslation('activity');
  const { getMember } = useMembers();
  const { kind, actorId, subjectUserId, before, after } = activity;

  function describeCosts(): string {
    const { isSelf, name } = getMember(subjectUserId);
    if (isSelf) return t('subjects.ownCosts');
    return subjectUserId === actorId
      ? t('subjects.actorCosts')
      : t('subjects.memberCosts', { name });
  }

  return t([`sentences.${kind}`, 'unknownKind'], {
    actor: getMember(actorId).label,
    subject: after.choreName ?? before.choreName ?? describeCosts(),
  });
}
