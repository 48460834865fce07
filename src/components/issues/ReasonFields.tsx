import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, FormField, Text } from '@/src/components/ui';

import { type Topic, TOPICS } from './topics';
import { type IssueFields, MAX_DETAILS_LENGTH } from './useIssueForm';

interface ReasonFieldsProps {
  topic: Topic;
  control: Control<IssueFields>;
}

export function ReasonFields({ topic, control }: ReasonFieldsProps): ReactElement {
  const { outcome, reasons } = TOPICS[topic];
  const { value: chosen, onChange } = useController({
    control,
    name: 'reason',
    rules: { deps: 'details' },
  }).field;
  return (
    <>
      <Text color="muted">{outcome}</Text>
      <View role="radiogroup" aria-label="Reason" className="flex-row flex-wrap gap-2">
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === chosen}
            onPress={() => onChange(reason === chosen ? '' : reason)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="details"
        label="Anything to add?"
        maxLength={MAX_DETAILS_LENGTH}
      />
    </>
  );
}
