import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

export interface Outcome {
  text: string;
  failed: boolean;
}

/** Resolves to a sentence when its result would otherwise go unseen. */
export type Task = () => Promise<string | void>;

export const ReportContext = createContext<(outcome: Outcome) => void>(() => undefined);

/** Runs a task, reports how it went, and refreshes the page's data. */
export function useTask(): UseMutationResult<string | void, Error, Task> {
  const report = use(ReportContext);
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (task) => task(),
    onSuccess: (text) => text && report({ text, failed: false }),
    onError: ({ message }) => report({ text: message, failed: true }),
    onSettled: () => queries.invalidateQueries(),
  });
}
