import { useTranslation } from 'react-i18next';

import type { Activity, ActivityValues } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSettingFormat } from '@/hooks/useSettingFormat';
import { getCalendarDate } from '@/lib/dates';

const fields = [
  'choreName',
  'amount',
  'quantity',
  'doneAt',
  'note',
  'active',
  'splitEnabled',
  'schedule',
  'currency',
  'timeZone',
  'period',
] as const;

type FieldTexts = Record<(typeof fields)[number], string | undefined>;

function formatIfPresent<Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string | undefined {
  return value === undefined ? undefined : format(value);
}

function useFieldTexts(values: ActivityValues): FieldTexts {
  const { t } = useTranslation('activity');
  const { formatAmount } = useAmountFormat();
  const { formatDate, formatDateRange, formatTime } = useDateFormat();
  const { formatSchedule, formatTimeZone } = useSettingFormat();
  const formatSwitch = (isOn: boolean): string => t(isOn ? 'values.on' : 'values.off');
  const { periodStart: start, periodEnd: end } = values;

  return {
    choreName: values.choreName,
    amount: formatIfPresent(values.amount, formatAmount),
    quantity: formatIfPresent(values.quantity, String),
    doneAt: formatIfPresent(
      values.doneAt,
      (doneAt) => `${formatDate(getCalendarDate(doneAt))} ${formatTime(doneAt)}`,
    ),
    note: formatIfPresent(values.note, (note) =>
      note ? t('values.note', { note }) : t('values.noNote'),
    ),
    active: formatIfPresent(values.active, formatSwitch),
    splitEnabled: formatIfPresent(values.splitEnabled, formatSwitch),
    schedule: values.periodType && formatSchedule(values),
    currency: values.currency,
    timeZone: formatIfPresent(values.timeZone, formatTimeZone),
    period: start && end && formatDateRange({ start, end }, { withYear: true }),
  };
}

/** The sentence names the chore, and empty rules or an active chore are the defaults. */
function shouldShowField(field: keyof FieldTexts, { note, active }: ActivityValues): boolean {
  return field !== 'choreName' && (field !== 'note' || !!note) && (field !== 'active' || !active);
}

/**
 * Returns one line per field: "Amount: ¥250 → ¥300" for a changed one, and the plain value for one
 * that exists only before or only after the change.
 */
export function useActivityDetails({ before, after }: Activity): string[] {
  const { t } = useTranslation('activity');
  const beforeTexts = useFieldTexts(before);
  const afterTexts = useFieldTexts(after);

  function describeField(field: keyof FieldTexts): string | undefined {
    const [beforeText, afterText] = [beforeTexts[field], afterTexts[field]];
    if (beforeText === afterText) return undefined;
    if (beforeText && afterText) return t('change', { before: beforeText, after: afterText });
    return shouldShowField(field, { ...before, ...after }) ? (afterText ?? beforeText) : undefined;
  }

  return fields.flatMap((field) => {
    const value = describeField(field);
    return value ? [t('detail', { label: t(`fields.${field}`), value })] : [];
  });
}
