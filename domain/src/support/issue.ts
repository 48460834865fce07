import * as z from 'zod';

import { textSchema } from '../common/fields';
import { MAX_NOTE_LENGTH } from '../orders/steps';
import type { TicketCategory } from './ticket';

/** How long a rider waits at the door for a customer who does not answer. */
export const CUSTOMER_WAIT_MIN = 7;

const MAX_ITEMS = 500;

const issueKindSchema = z.enum(['running_late', 'store_problem', 'customer_unreachable']);
export type IssueKind = z.infer<typeof issueKindSchema>;

/** A report opens a ticket of this category, and goes by that category's name. */
export const ISSUE_CATEGORIES: Record<IssueKind, TicketCategory> = {
  running_late: 'delay',
  store_problem: 'store_issue',
  customer_unreachable: 'customer_unreachable',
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
