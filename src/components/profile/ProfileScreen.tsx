import { type ReactElement, useState } from 'react';

import { Screen } from '@/src/components/layout';
import { PermissionCheck } from '@/src/components/permissions';
import { Banner, Bones, Row, RowGroup } from '@/src/components/ui';
import { useConnection, useRider } from '@/src/store';

import { About } from './About';
import { AppearanceChoice } from './AppearanceChoice';
import { DeletionSheet } from './DeletionSheet';
import { EmergencySettings } from './EmergencySettings';
import { NotificationOptions } from './NotificationOptions';
import { RiderHeading } from './RiderHeading';
import { SignOutRow } from './SignOutRow';
import { VehicleChoice } from './VehicleChoice';

export function ProfileScreen(): ReactElement {
  const rider = useRider();
  const { reachable } = useConnection();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title="Profile">
      {rider ? (
        <>
          <RiderHeading rider={rider} />
          <VehicleChoice rider={rider} />
          <EmergencySettings rider={rider} />
          <NotificationOptions rider={rider} />
        </>
      ) : reachable ? (
        <Bones />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="Your details will show once there is a connection."
        />
      )}
      <AppearanceChoice />
      <PermissionCheck />
      <About />
      <RowGroup title="Account">
        <SignOutRow />
        <Row icon="trash-outline" title="Delete my data" danger onPress={() => setDeleting(true)} />
      </RowGroup>
      {deleting && <DeletionSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
