// These register socket listeners and queued calls, which must work with no screen mounted.
// Only an import without names runs at once: Metro puts off the others until their first use.
import './api/riderApi';
import './orders/events';
import './orders/queuedSteps';
import './queue/pings';
import './support/emergency';
import './support/sending';
import './support/tickets';
