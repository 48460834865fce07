import { type Rider, VEHICLE_LABELS, vehicleSchema } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Captioned, Segments } from '@/src/components/ui';

import { useProfileChange } from './useProfileChange';

const VEHICLES = vehicleSchema.options.map((value) => ({ value, label: VEHICLE_LABELS[value] }));

interface VehicleChoiceProps {
  rider: Rider;
}

export function VehicleChoice({ rider }: VehicleChoiceProps): ReactElement {
  const { shown, change } = useProfileChange(rider);
  return (
    <Captioned title="Vehicle" note="Routes and arrival times are worked out for this vehicle.">
      <Segments
        label="Vehicle"
        options={VEHICLES}
        value={shown.vehicleType}
        onChange={(vehicleType) => change({ vehicleType })}
      />
    </Captioned>
  );
}
