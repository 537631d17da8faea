import { z } from 'zod';

const draftItemSchema = z.object({
  label: z.string(),
  amount: z.string(),
  /** The partner who already paid it; null for the joint budget. */
  paidBy: z.string().nullable(),
});

const settleDraftSchema = z.object({
  in1: z.string(),
  in2: z.string(),
  total: z.string(),
  pay1: z.string(),
  pay2: z.string(),
  items: z.array(draftItemSchema),
});

/** The fields that the user changed. They are stored, so that they outlive the app's process. */
export const settleEditsSchema = settleDraftSchema.partial();

export type DraftItem = z.infer<typeof draftItemSchema>;

/** The Settle form, with every amount as the text that was typed. */
export type SettleDraft = z.infer<typeof settleDraftSchema>;

export type SettleEdits = z.infer<typeof settleEditsSchema>;
