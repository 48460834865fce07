// These register socket listeners and queued calls, which must work with no screen mounted. A
// module that is imported only for its names does not run until one of them is used.
import './api/riderApi';
import './orders/events';
import './orders/queuedSteps';
import './queue/pings';
import './support/emergency';
import './support/sending';
import './support/tickets';
