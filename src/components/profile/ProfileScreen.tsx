import { type ReactElement, useState } from 'react';

import { QueryView, Screen } from '@/src/components/layout';
import { PermissionCheck } from '@/src/components/permissions';
import { Row, RowGroup } from '@/src/components/ui';
import { useRider } from '@/src/store';
import { riderApi } from '@/src/store/api/riderApi';

import { About } from './About';
import { AppearanceChoice } from './AppearanceChoice';
import { DeletionSheet } from './DeletionSheet';
import { EmergencySettings } from './EmergencySettings';
import { NotificationOptions } from './NotificationOptions';
import { RiderHeading } from './RiderHeading';
import { SignOutRow } from './SignOutRow';
import { VehicleChoice } from './VehicleChoice';

export function ProfileScreen(): ReactElement {
  const query = { ...riderApi.useGetRiderQuery(), data: useRider() };
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title="Profile">
      <QueryView query={query}>
        {(rider) => (
          <>
            <RiderHeading rider={rider} />
            <VehicleChoice rider={rider} />
            <EmergencySettings rider={rider} />
            <NotificationOptions rider={rider} />
          </>
        )}
      </QueryView>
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
