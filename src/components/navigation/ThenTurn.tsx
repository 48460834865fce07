import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui';
import { type Journey, mustTurnRound } from '@/src/services/journey';
import { classes } from '@/src/utils/classes';

import { useSignLook } from './signLook';
import { TurnArrow } from './TurnArrow';
import { useJourneyState } from './useJourney';

interface ThenTurnProps {
  journey: Journey;
}

/** The turn after the next, when it follows closely. */
export function ThenTurn({ journey }: ThenTurnProps): ReactElement | null {
  const { ground, color } = useSignLook();
  const step = useJourneyState(
    journey,
    ({ followed, search }) =>
      search === 'none' && followed && !mustTurnRound(followed) && followed.guidance.soonAfter,
  );
  if (!step) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Then: ${step.instruction}`}
      className={classes('flex-row items-center gap-2 rounded-card px-3 py-2', ground)}
    >
      <Text variant="strong" color={color} maxFontSizeMultiplier={1.2}>
        Then
      </Text>
      <TurnArrow step={step} size={26} color={color} />
    </View>
  );
}
