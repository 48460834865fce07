import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/src/components/ui';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { useServices } from '@/src/providers/ServicesProvider';
import { useKept } from '@/src/store';
import { keptMute } from '@/src/store/journeys';

import type { MapViewpoint } from './useViewpoint';

interface MapControlsProps {
  viewpoint: MapViewpoint;
  onViewpoint: (viewpoint: MapViewpoint) => void;
}

export function MapControls({ viewpoint, onViewpoint }: MapControlsProps): ReactElement {
  const { speech } = useServices();
  const FollowButton = useIsShortScreen() ? IconButton : Button;
  const [muted = false, saveMuted] = useKept(keptMute);
  const toggleVoice = (): void => {
    speech.stop();
    void saveMuted(!muted);
  };
  return (
    <View pointerEvents="box-none" className="flex-row items-end justify-between">
      {viewpoint === 'follow' ? (
        <IconButton
          variant="outline"
          icon="map-outline"
          label="Show whole route"
          onPress={() => onViewpoint('overview')}
        />
      ) : (
        <FollowButton
          variant="outline"
          icon="navigate"
          label="Re-centre"
          className="bg-card"
          onPress={() => onViewpoint('follow')}
        />
      )}
      <IconButton
        variant="outline"
        icon={muted ? 'volume-mute' : 'volume-high'}
        label={muted ? 'Unmute directions' : 'Mute directions'}
        onPress={toggleVoice}
      />
    </View>
  );
}
