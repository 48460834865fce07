// These register socket listeners and queued calls, which must work with no screen mounted.
import './orders/events';
import './support';
