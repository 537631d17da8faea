import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agreement } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { useAgreements } from '@/hooks/useAgreements';
import { useMembers } from '@/hooks/useMembers';

const maxNamedCount = 3;

/** Names the changes that still wait for agreement. They count anyway, so nothing is blocked. */
export function UnagreedBanner(): ReactNode {
  const { t } = useTranslation('settle');
  const navigation = useNavigation();
  const { getMember } = useMembers();
  const { toReview, waiting } = useAgreements();
  const agreements = [...toReview, ...waiting];
  if (agreements.length === 0) return null;

  function getSubject({ choreName, costUserId }: Agreement): string {
    const { isSelf, name } = getMember(costUserId);
    return choreName ?? t(`unagreed.costs.${isSelf ? 'self' : 'partner'}`, { name });
  }

  const subjects = agreements.slice(0, maxNamedCount).map(getSubject).join(t('unagreed.separator'));
  const otherCount = agreements.length - maxNamedCount;
  const reviewAction = {
    label: t('unagreed.review'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Chores' }),
  };

  return (
    <Banner
      tone="primary"
      message={t(otherCount > 0 ? 'unagreed.messageWithOthers' : 'unagreed.message', {
        subjects,
        otherCount,
      })}
      action={toReview.length > 0 ? reviewAction : undefined}
    />
  );
}
