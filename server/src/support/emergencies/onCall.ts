import { formatDuration, ON_CALL_AFTER_S } from '@pannier/domain';

import type { Transaction } from '../../database';
import { fingerprint } from '../../hashing';
import type { App } from '../../http';
import { scheduleJobs } from '../../jobs';

const JOB = 'support.on_call';

// Each has a job of its own, so a gateway that is down holds up and repeats nothing else.
const CHANNELS = ['sms', 'mail'] as const;

interface OnCallJob {
  ticketId: string;
  channel: (typeof CHANNELS)[number];
}

interface UnansweredAlert {
  displayName: string;
  phone: string | null;
  lat: number | null;
  lng: number | null;
  fixAgeS: number;
  safeAt: string | null;
}

export function scheduleOnCall(tx: Transaction, ticketId: string): Promise<void> {
  return scheduleJobs(
    tx,
    CHANNELS.map((channel) => ({
      kind: JOB,
      key: `${ticketId}:${channel}`,
      payload: { ticketId, channel } satisfies OnCallJob,
      delayS: ON_CALL_AFTER_S,
    })),
  );
}

function describeAlert(alert: UnansweredAlert, link: string): string {
  const { displayName, phone, lat, lng, fixAgeS, safeAt } = alert;
  return [
    `Pannier emergency: ${displayName} (${phone}) raised an alert that no agent has acknowledged.`,
    ...(safeAt ? ['They have since said that they are safe.'] : []),
    lat === null || lng === null
      ? 'Their position is not known.'
      : `Position ${formatDuration(fixAgeS)} ago: ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    link,
  ].join('\n');
}

export function registerOnCall({ jobs, db, gateways, settings, log }: App): void {
  const { ON_CALL_PHONE, ON_CALL_EMAIL, PUBLIC_URL } = settings;
  if (!ON_CALL_PHONE && !ON_CALL_EMAIL) {
    log.warn('no ON_CALL_PHONE or ON_CALL_EMAIL is set: only an open console hears of emergencies');
  }

  jobs.handle<OnCallJob>(JOB, async ({ key, createdAt, payload: { ticketId, channel } }) => {
    const alert = await db.first<UnansweredAlert>(
      `SELECT display_name, phone, lat, lng, safe_at, extract(epoch FROM now() - fix_at) AS fix_age_s
         FROM emergency_alerts
         JOIN support_tickets ticket ON ticket.id = ticket_id
         JOIN riders ON riders.id = rider_id
        WHERE ticket_id = $1 AND acknowledged_at IS NULL`,
      [ticketId],
    );
    if (!alert) return;
    const id = fingerprint(key, createdAt);
    const text = describeAlert(alert, `${PUBLIC_URL}/console#${ticketId}`);
    if (channel === 'sms' && ON_CALL_PHONE) {
      await gateways.sms?.send(id, { to: ON_CALL_PHONE, text });
    } else if (channel === 'mail' && ON_CALL_EMAIL) {
      const subject = 'Emergency: a rider has had no answer';
      await gateways.mail?.send(id, { to: ON_CALL_EMAIL, subject, text });
    }
  });
}
