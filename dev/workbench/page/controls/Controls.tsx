import type { ReactElement } from 'react';

import { Tabs } from '../ui';
import type { Ride } from '../useRide';
import { MoneyControls } from './MoneyControls';
import { OrderControls } from './OrderControls';
import { PeopleControls } from './PeopleControls';
import { PhoneControls } from './PhoneControls';
import { RideControls } from './RideControls';

export interface ControlsProps {
  ride: Ride;
}

export function Controls({ ride }: ControlsProps): ReactElement {
  const panes = {
    Orders: <OrderControls />,
    Ride: <RideControls ride={ride} />,
    Phone: <PhoneControls />,
    Money: <MoneyControls />,
    People: <PeopleControls />,
  };
  return <Tabs title="Controls" panes={panes} />;
}
