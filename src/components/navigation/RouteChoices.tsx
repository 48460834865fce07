import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '@/src/components/ui';
import type { Journey } from '@/src/services/journey';
import { classes } from '@/src/utils/classes';

import { timeDifference } from './callouts';
import { useJourneyState } from './useJourney';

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

  return (
    <View role={urged ? 'alert' : undefined} className="flex-row items-center gap-2">
      {alternatives.slice(0, urged ? 1 : undefined).map((way) => {
        const title = closed ? 'Take the detour' : timeDifference(way, followed);
        const { via } = way.course.route;
        const detail = via ? `via ${via}` : 'Another way';
        return (
          <Pressable
            key={way.id}
            role="button"
            aria-label={`${title}, ${detail}`}
            onPress={() => journey.choose(way.id)}
            className={classes(
              'min-h-target flex-1 flex-row items-center gap-2 rounded-card border px-3 py-1 active:opacity-70',
              urged ? 'border-success bg-success-soft' : 'border-edge bg-card',
            )}
          >
            {urged && <Icon name="flash" size={20} color="success" />}
            <View className="flex-1">
              <Text variant="strong" tabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {detail}
              </Text>
            </View>
            {(urged || alternatives.length === 1) && (
              <Text
                variant="label"
                color={urged ? 'success' : 'accent'}
                maxFontSizeMultiplier={1.3}
              >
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
