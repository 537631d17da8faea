import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { useDayAndTimeFormat } from '@/components/entryForm/useDayAndTimeFormat';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useMembers } from '@/hooks/useMembers';

import { EntrySummary } from './EntrySummary';

/** An entry that this user cannot change, with the reason. */
export function ReadOnlyEntry({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation('entries');
  const formatDayAndTime = useDayAndTimeFormat();
  const { name, memberIndex } = useMembers().getMember(entry.userId);

  function describeRestriction(): string {
    if (entry.periodSettled) return t('detail.settled');
    return memberIndex === null ? t('detail.formerMember') : t('detail.partnerOnly', { name });
  }

  return (
    <>
      <EntrySummary entry={entry} />
      <RowGroup>
        <Row strong label={t('form.chore')} value={entry.choreName} />
        <Row strong label={t('form.when')} value={formatDayAndTime(entry.doneAt)} />
        <Row strong label={t('form.quantity')} value={String(entry.quantity)} />
      </RowGroup>
      <Banner tone="neutral" icon={Lock} message={describeRestriction()} />
    </>
  );
}
