import type { App } from '../../http';
import { reportTroubledPayouts } from './payouts';
import { settleEndedOrder, settleRefusedWork } from './settlements';
import { reportSilentRiders } from './silence';

const CHECK_EVERY_S = 30;

/** The tickets that nobody has to ask for. */
export function registerAutomaticTickets({ jobs, db }: App): void {
  jobs.handle('support.ended_order', ({ key }) =>
    db.transaction((tx) => settleEndedOrder(tx, key)),
  );
  jobs.handle('support.refused_work', ({ key }) =>
    db.transaction((tx) => settleRefusedWork(tx, key)),
  );
  jobs.every('support.silent_riders', CHECK_EVERY_S, () => reportSilentRiders(db));
  jobs.every('support.troubled_payouts', CHECK_EVERY_S, () => reportTroubledPayouts(db));
}
