import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '@/src/components/ui';
import type { Journey } from '@/src/services/journey';
import { classes } from '@/src/utils/classes';

import { timeDifference } from './callouts';
import { useJourneyState } from './useJourney';

const LOOKS = {
  other: { ground: 'border-edge bg-card', icon: undefined, color: 'accent' },
  faster: { ground: 'border-success bg-success-soft', icon: 'flash', color: 'success' },
  detour: { ground: 'border-warning bg-warning-soft', icon: 'warning', color: 'warning' },
} as const;

interface RouteChoicesProps {
  journey: Journey;
}

/** The alternatives as buttons. When traffic makes one worth taking, it stands alone as an offer. */
export function RouteChoices({ journey }: RouteChoicesProps): ReactElement | null {
  const state = useJourneyState(
    journey,
    (whole) => whole.alternatives.length > 0 && whole.search === 'none' && whole,
  );
  if (!state || !state.followed) return null;
  const { followed, alternatives, offering, closed } = state;
  const urged = offering || closed;
  const { ground, icon, color } = closed ? LOOKS.detour : LOOKS[offering ? 'faster' : 'other'];

  return (
    <View role={urged ? 'alert' : undefined} className="flex-row items-center gap-2">
      {alternatives.slice(0, urged ? 1 : undefined).map((way) => {
        const title = closed ? 'A road ahead is closed' : timeDifference(way, followed);
        const { via } = way.course.route;
        const detail =
          [closed && 'Take the detour', via && `via ${via}`].filter(Boolean).join(' ') ||
          'Another way';
        return (
          <Pressable
            key={way.id}
            role="button"
            aria-label={`${title}, ${detail}`}
            onPress={() => journey.choose(way.id)}
            className={classes(
              'min-h-target flex-1 flex-row items-center gap-2 rounded-card border px-3 py-1 active:opacity-70',
              ground,
            )}
          >
            {icon && <Icon name={icon} size={20} color={color} />}
            <View className="flex-1">
              <Text variant="strong" tabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {detail}
              </Text>
            </View>
            {(urged || alternatives.length === 1) && (
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
                Switch
              </Text>
            )}
          </Pressable>
        );
      })}
      {offering && !closed && (
        <IconButton
          variant="secondary"
          icon="close"
          label="Keep my route"
          onPress={journey.declineOffer}
        />
      )}
    </View>
  );
}
