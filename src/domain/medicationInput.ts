import { z } from 'zod';

// The text and time limits are the server's: it rejects a record that exceeds them.
export const MAX_MEDICATION_TEXT_LENGTH = 100;
export const MAX_DOSE_TIME_COUNT = 12;
export const MAX_DOSE_QUANTITY = 99;
export const MAX_STOCK_QUANTITY = 9999;
export const DOSE_QUANTITY_STEP = 0.5;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The message of every validation issue is one of these codes. */
export type MedicationErrorCode =
  | 'nameRequired'
  | 'textTooLong'
  | 'timeRequired'
  | 'timeDuplicate'
  | 'weekdayRequired'
  | 'endBeforeStart'
  | 'stockInvalid'
  | 'packInvalid'
  | 'stockTooLarge';

const toIssue = (code: MedicationErrorCode) => ({ error: code });

const textSchema = z
  .string()
  .trim()
  .max(MAX_MEDICATION_TEXT_LENGTH, toIssue('textTooLong'));

const doseTimeSchema = z.object({
  id: z.string(),
  time: z.iso.time({ precision: -1 }),
  quantity: z.number().positive().max(MAX_DOSE_QUANTITY).nullable(),
});

export const medicationInputSchema = z
  .object({
    name: textSchema.min(1, toIssue('nameRequired')),
    doseText: textSchema,
    times: z
      .array(doseTimeSchema)
      .min(1, toIssue('timeRequired'))
      .max(MAX_DOSE_TIME_COUNT)
      .refine(
        times => new Set(times.map(({ time }) => time)).size === times.length,
        toIssue('timeDuplicate'),
      ),
    weekdays: z.array(z.int().min(1).max(7)).min(1, toIssue('weekdayRequired')),
    startDate: z.iso.date(),
    endDate: z.iso.date().nullable(),
    stockQuantity: z.number().nonnegative().nullable(),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || startDate <= endDate,
    { ...toIssue('endBeforeStart'), path: ['endDate'] },
  );

/** What the user enters about a medication. */
export type MedicationInput = z.infer<typeof medicationInputSchema>;

/** Accepts 0 to 9999 with one decimal place, after a comma or a point. */
export const stockQuantityTextSchema = z
  .string()
  .trim()
  .regex(/^\d{1,4}([.,]\d)?$/, toIssue('stockInvalid'))
  .transform(text => Number(text.replace(',', '.')));

/** Accepts a positive integer `packSize` that keeps the stock within its limit. */
export function createPackSchema(stockQuantity: number) {
  return z.object({
    packSize: z
      .string()
      .trim()
      .regex(/^[1-9]\d*$/, toIssue('packInvalid'))
      .transform(Number)
      .refine(
        packSize => stockQuantity + packSize <= MAX_STOCK_QUANTITY,
        toIssue('stockTooLarge'),
      ),
  });
}
