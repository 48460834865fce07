// eslint-disable-next-line import/no-unresolved -- Made by plugins/designTokens.ts.
import 'virtual:tokens.css';
import './base.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { isRefusal } from './request';

const RETRIES = 2;

/** Draws a page into its #root, with the tokens, the base styles and a query client. */
export function renderPage(page: ReactNode): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root');
  // With no connection a request fails and says so, where by default it would wait in silence.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < RETRIES && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  createRoot(root).render(
    <StrictMode>
      <QueryClientProvider client={client}>{page}</QueryClientProvider>
    </StrictMode>,
  );
}
