// A server in a process of its own. It takes one payout, tells its parent what it asks of the
// provider, and waits for an answer until it is killed.
import { clientOf } from '../harness/client';
import { startServer } from '../harness/server';

// Its data folder goes where the parent will clear it away.
process.env.TMPDIR = process.env.SCRATCH_DIR;

const payout = { pay: (request) => new Promise(() => process.send(request)) };
const server = await startServer(process.argv[2], { gateways: { payout } });
await clientOf(server, process.env.RIDER_TOKEN).post('/payouts', { amount: 5000 });
