import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';

import { useGoBack } from './useGoBack';

/** What stands at the right of every screen's header. */
export const TopBarEndContext = createContext<ReactNode>(null);

interface TopBarProps {
  title: string;
  subtitle?: string;
  back: boolean;
}

export function TopBar({ title, subtitle, back }: TopBarProps): ReactElement {
  const goBack = useGoBack();
  const end = useContext(TopBarEndContext);
  return (
    <View
      className={classes(
        'min-h-header flex-row items-center border-b border-line pr-gutter',
        back ? 'pl-1' : 'pl-gutter',
      )}
    >
      {back && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <View className="flex-1 py-1 pr-2">
        <Text
          role="heading"
          variant={subtitle ? 'subheading' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
      {end}
    </View>
  );
}
