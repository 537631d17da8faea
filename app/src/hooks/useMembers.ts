import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { getMemberColorNames, type ColorName } from '@/theme';

import { useHousehold } from './useAccount';

/** A present or former member, ready to show. */
export interface MemberProfile {
  /** Null for someone who deleted their account. */
  userId: string | null;
  /** The display name, or "Former partner" when this user may not know it. */
  name: string;
  /** "You" for the signed-in user, otherwise `name`. */
  label: string;
  isSelf: boolean;
  /** Null for a former member. */
  memberIndex: number | null;
  /** A theme colour's name, so that it adapts on an inverted card. */
  color: ColorName;
  tint: ColorName;
  photoSource: ImageSource | null;
}

export type CurrentMemberProfile = MemberProfile & { userId: string; memberIndex: number };

export interface Members {
  self: MemberProfile;
  /** Null until a partner joins. */
  partner: CurrentMemberProfile | null;
  /** The present members, by `memberIndex`. */
  members: CurrentMemberProfile[];
  /** When the later of the present members joined. */
  pairedAt: Date;
  /** Resolves any user id of an entry, a settlement or an activity. */
  getMember: (userId: string | null | undefined) => MemberProfile;
}

/** Returns the names, colours and photos of the household's people. */
export function useMembers(): Members {
  const household = useHousehold();
  const { userId: ownUserId, token } = useSession();
  const { baseURL } = useServices().api;
  const { t } = useTranslation();

  return useMemo(() => {
    const members = household.members
      .map(({ userId, displayName, memberIndex, photoVersion }) => ({
        userId,
        name: displayName,
        label: userId === ownUserId ? t('you') : displayName,
        isSelf: userId === ownUserId,
        memberIndex,
        ...getMemberColorNames(memberIndex),
        photoSource: photoVersion
          ? {
              uri: `${baseURL}/members/${userId}/photo?version=${photoVersion}`,
              headers: { Authorization: `Bearer ${token}` },
            }
          : null,
      }))
      .sort((first, second) => first.memberIndex - second.memberIndex);

    function getFormerMember(userId: string | null): MemberProfile {
      const formerMember = household.formerMembers.find((member) => member.userId === userId);
      const name = formerMember?.displayName ?? t('formerPartner');
      const absentFields = { isSelf: false, memberIndex: null, photoSource: null };
      return { userId, name, label: name, ...absentFields, ...getMemberColorNames(null) };
    }

    function getMember(userId: string | null = null): MemberProfile {
      return members.find((member) => member.userId === userId) ?? getFormerMember(userId);
    }

    const partner = members.find(({ isSelf }) => !isSelf) ?? null;
    const pairedAt = new Date(
      Math.max(...household.members.map(({ joinedAt }) => Date.parse(joinedAt))),
    );
    return { self: getMember(ownUserId), partner, members, pairedAt, getMember };
  }, [household, ownUserId, token, baseURL, t]);
}
