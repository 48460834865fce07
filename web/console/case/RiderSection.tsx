import { type CaseFile, formatMoney, VEHICLE_LABELS } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Badge, Button } from '../../shared';
import { Facts } from '../parts';
import styles from './Case.module.css';
import { PhoneLink } from './PhoneLink';
import { REMEDIES, type Remedy } from './remedies';

const STATUS = { offline: 'Offline', online: 'Online', busy: 'On an order' };

interface RiderSectionProps {
  caseFile: CaseFile;
  onRemedy: (remedy: Remedy) => void;
}

export function RiderSection({ caseFile, onRemedy }: RiderSectionProps): ReactElement {
  const { rider, balance, ticket } = caseFile;
  const { zone, status, ratingAvg, emergencyContactName, emergencyContactPhone } = rider;
  return (
    <section className={styles.section}>
      <div className={styles.split}>
        <div>
          <h3>{rider.displayName}</h3>
          <p className="quiet">
            {VEHICLE_LABELS[rider.vehicleType]} · {zone.name}
            {ratingAvg !== null && ` · Rated ${ratingAvg.toFixed(1)}`}
          </p>
        </div>
        <Badge tone={status === 'offline' ? 'neutral' : 'success'}>{STATUS[status]}</Badge>
      </div>
      <Facts
        facts={{
          Phone: rider.phone && <PhoneLink phone={rider.phone} />,
          'Emergency contact': emergencyContactPhone ? (
            <PhoneLink name={emergencyContactName} phone={emergencyContactPhone} />
          ) : (
            'None saved'
          ),
          'Emergency services': ticket.alert && <PhoneLink phone={zone.emergencyNumber} />,
          Balance: formatMoney(balance, zone.currency),
        }}
      />
      {!ticket.orderId && (
        <div className="cluster">
          <Button variant="secondary" onClick={() => onRemedy({ kind: 'adjust_pay' })}>
            {REMEDIES.adjust_pay.label}
          </Button>
        </div>
      )}
    </section>
  );
}
