import { operatorSchema, profileChangeSchema, riderSchema } from '@pannier/domain';

import { caller } from '../auth';
import { type App, writeOnce } from '../http';
import { changeProfile } from './change';

export function registerProfile(app: App): void {
  app.patch(
    '/me',
    {
      config: { access: 'rider' },
      schema: {
        summary: 'Change the vehicle, the emergency contact or notification options',
        body: profileChangeSchema,
        response: { 200: riderSchema },
      },
    },
    (request) =>
      writeOnce(request, (tx) => changeProfile(tx, caller(request).accountId, request.body)),
  );

  app.get(
    '/operator',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whom to ask for an account, and the privacy terms',
        response: { 200: operatorSchema },
      },
    },
    async () => ({
      accountHelp: app.settings.ACCOUNT_HELP ?? null,
      privacyUrl: app.settings.PRIVACY_URL ?? null,
      ledgerRetentionYears: app.settings.LEDGER_RETENTION_YEARS,
    }),
  );
}
