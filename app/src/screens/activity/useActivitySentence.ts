import { useTranslation } from 'react-i18next';

import type { Activity } from '@/api/generated/api.schemas';
import { useMembers } from '@/hooks/useMembers';

/** Returns who did what: "Ken changed Cooking". A kind that a newer server added is "a change". */
export function useActivitySentence(activity: Activity): string {
  const { t } = useTranslation('activity');
  const { getMember } = useMembers();
  const { kind, actorId, subjectUserId, before, after } = activity;

  function describePerson(userId: string | null): string {
    const { isSelf, memberIndex, label } = getMember(userId);
    // Japanese adds an honorific to a name, but not to "You" or "Former partner".
    return isSelf || memberIndex === null ? label : t('partnerName', { name: label });
  }

  function describeCosts(): string {
    if (getMember(subjectUserId).isSelf) return t('subjects.ownCosts');
    return subjectUserId === actorId
      ? t('subjects.actorCosts')
      : t('subjects.memberCosts', { name: describePerson(subjectUserId) });
  }

  return t([`sentences.${kind}`, 'unknownKind'], {
    actor: describePerson(actorId),
    subject: after.choreName ?? before.choreName ?? describeCosts(),
  });
}
