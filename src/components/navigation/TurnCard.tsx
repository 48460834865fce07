import { type CourseStep, distanceM, formatDistance, type Stop } from '@pannier/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { StopWords } from '@/src/components/plan';
import { Icon, type IconName, Text, usePalette } from '@/src/components/ui';
import { pinLooks } from '@/src/design-system/mapLook';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { hasArrived, type Journey, type JourneyState, mustTurnRound } from '@/src/services/journey';
import { classes } from '@/src/utils/classes';

import { useSignLook } from './signLook';
import { TurnArrow } from './TurnArrow';
import { useJourneyState } from './useJourney';

const TURN_NOW_M = 15;

/** With neither a turn nor an icon, something is being waited for. */
interface Sign {
  headline: string;
  detail: string;
  step?: CourseStep;
  icon?: IconName;
}

function signFor(state: JourneyState, stop: Stop, words: StopWords): Sign {
  const { fix, followed, search } = state;
  if (stop.reached || hasArrived(state)) {
    return { icon: pinLooks[words.pin].icon, headline: 'You have arrived', detail: words.task };
  }
  if (!fix) return { headline: 'Finding you…', detail: 'Waiting for a GPS signal' };
  if (search === 'failed') {
    return {
      icon: 'compass',
      headline: `${formatDistance(distanceM(fix, stop.point))} away`,
      detail: 'In a straight line',
    };
  }
  if (!followed) return { headline: 'Finding a route…', detail: words.task };
  if (search === 'searching') return { headline: 'Re-routing…', detail: words.task };
  if (mustTurnRound(followed)) {
    return { icon: 'arrow-undo', headline: 'Wrong way', detail: 'Turn around when it is safe' };
  }

  const { next, toNextM } = followed.guidance;
  const street = [next.exit && `Exit ${next.exit}`, next.street].filter(Boolean).join(' · ');
  return {
    step: next,
    headline: toNextM < TURN_NOW_M ? 'Now' : formatDistance(toNextM),
    detail: next.turn === 'arrive' ? words.name : street || next.instruction,
  };
}

interface TurnCardProps {
  journey: Journey;
  stop: Stop;
  words: StopWords;
}

/** The next turn, to be read at a glance: arrow, distance, street. */
export function TurnCard({ journey, stop, words }: TurnCardProps): ReactElement {
  const palette = usePalette();
  const isShort = useIsShortScreen();
  const { ground, color } = useSignLook();
  const state = useJourneyState(journey, (whole) => whole);
  const { headline, detail, step, icon } = signFor(state, stop, words);
  return (
    <View
      accessible
      role="heading"
      aria-label={`${headline}: ${step?.instruction ?? detail}`}
      className={classes(
        'flex-row items-center gap-4 rounded-sheet px-4 py-2',
        isShort ? 'min-h-20' : 'min-h-28',
        ground,
      )}
    >
      {step && <TurnArrow step={step} size={60} color={color} />}
      {icon && <Icon name={icon} size={40} color={color} />}
      {!step && !icon && <ActivityIndicator aria-hidden size="large" color={palette[color]} />}
      <View className="flex-1">
        <Text
          variant={step ? 'display' : 'title'}
          color={color}
          tabular
          maxFontSizeMultiplier={1.2}
        >
          {headline}
        </Text>
        <Text
          variant={step ? 'subheading' : 'body'}
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {detail}
        </Text>
      </View>
    </View>
  );
}
