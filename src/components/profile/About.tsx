import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { useServices } from '@/src/providers/ServicesProvider';
import { useGetOperatorQuery } from '@/src/store/api/profileApi';

export function About(): ReactElement {
  const { links } = useServices();
  const showFailure = useFailureToast();
  const privacyUrl = useGetOperatorQuery().data?.privacyUrl;
  return (
    <RowGroup title="About Pannier">
      {privacyUrl ? (
        <Row
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => links.open(privacyUrl).catch(showFailure)}
        />
      ) : null}
      <Row
        icon="information-circle-outline"
        title="Version"
        value={Constants.expoConfig?.version}
      />
    </RowGroup>
  );
}
