import type { CallRequest, Mail, Push, Sms } from '../../server/src/gateways';

/** Records what it is sent. While `down` is set, it refuses. */
function recorder<Message extends object>() {
  return {
    down: false,
    sent: [] as (Message & { id: string })[],
    async send(id: string, message: Message) {
      if (this.down) throw new Error('The gateway is down');
      this.sent.push({ ...message, id });
    },
  };
}

export const RELAY_NUMBER = '+33199001234';

export function recordingGateways() {
  const devices = new Map();
  return {
    mail: recorder<Mail>(),
    sms: recorder<Sms>(),
    push: {
      ...recorder<Push>(),
      devices,
      async registerDevice(riderId, device) {
        devices.set(riderId, device);
      },
    },
    call: {
      ...recorder<CallRequest>(),
      async connect(id, call) {
        await this.send(id, call);
        return { dialNumber: RELAY_NUMBER };
      },
    },
  };
}
