import * as z from 'zod';

import { textSchema } from '../common/fields';
import { MAX_NOTE_LENGTH } from '../orders/steps';

/** How long a rider waits at the door for a customer who does not answer. */
export const CUSTOMER_WAIT_MIN = 7;

const MAX_ITEMS = 500;

const issueKindSchema = z.enum(['running_late', 'store_problem', 'customer_unreachable']);
export type IssueKind = z.infer<typeof issueKindSchema>;

export const ISSUE_LABELS: Record<IssueKind, string> = {
  running_late: 'Running late',
  store_problem: 'Problem at the store',
  customer_unreachable: 'Customer unreachable',
};

/** `POST /orders/:id/issues`. The reply is the ticket that holds the report. */
export const issueReportSchema = z
  .object({
    kind: issueKindSchema,
    note: textSchema(MAX_NOTE_LENGTH).optional(),
    /** Places in the order's list of items. */
    missingItems: z.array(z.int().nonnegative()).max(MAX_ITEMS).optional(),
  })
  .refine(
    (report) => report.kind !== 'store_problem' || report.note || report.missingItems?.length,
    {
      path: ['note'],
      error: 'Say what the problem is.',
    },
  );
export type IssueReport = z.infer<typeof issueReportSchema>;
