import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NOTE_LENGTH, textSchema } from '@pannier/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { type Topic, TOPICS } from './topics';

const LONGEST_REASON = 40;

/** The chosen reason and the details together make one note. */
export const MAX_DETAILS_LENGTH = MAX_NOTE_LENGTH - LONGEST_REASON;

const issueFormSchema = z
  .object({
    topic: z.custom<Topic | null>(),
    reason: z.string(),
    details: textSchema(MAX_DETAILS_LENGTH),
  })
  .refine(
    ({ topic, reason, details }) => !topic || !TOPICS[topic].needsReason || reason || details,
    {
      path: ['details'],
      error: 'Choose a reason or write one.',
    },
  );

export type IssueFields = z.infer<typeof issueFormSchema>;

export function useIssueForm(): UseFormReturn<IssueFields> {
  return useForm({
    resolver: zodResolver(issueFormSchema),
    defaultValues: { topic: null, reason: '', details: '' },
  });
}

export function noteOf({ reason, details }: IssueFields): string {
  return [reason, details].filter(Boolean).join('. ');
}
