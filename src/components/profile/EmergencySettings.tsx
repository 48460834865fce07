import type { Rider } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { ChoiceRow, Row, RowGroup } from '@/src/components/ui';

import { ContactSheet } from './ContactSheet';
import { useProfileChange } from './useProfileChange';

interface EmergencySettingsProps {
  rider: Rider;
}

export function EmergencySettings({ rider }: EmergencySettingsProps): ReactElement {
  const { shown, change } = useProfileChange(rider);
  const [editing, setEditing] = useState(false);
  const { emergencyContactName: name, emergencyContactPhone: phone } = rider;
  const contactFirst = phone !== null && shown.emergencyDialsFirst === 'contact';
  return (
    <>
      <RowGroup title="Emergency contact">
        <Row
          icon={phone ? 'heart-outline' : 'person-add-outline'}
          title={name ?? 'Add a contact'}
          detail={phone ?? 'Someone to call if you need help'}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      <RowGroup
        role="radiogroup"
        title="Emergency dials first"
        note="Either way, support is alerted with your location."
      >
        <ChoiceRow
          title="Emergency services"
          detail={rider.zone.emergencyNumber}
          selected={!contactFirst}
          onPress={() => change({ emergencyDialsFirst: 'services' })}
        />
        <ChoiceRow
          title="My contact"
          detail={name ?? 'Add one first'}
          selected={contactFirst}
          onPress={() => (phone ? change({ emergencyDialsFirst: 'contact' }) : setEditing(true))}
        />
      </RowGroup>
      <ContactSheet rider={rider} visible={editing} onClose={() => setEditing(false)} />
    </>
  );
}
