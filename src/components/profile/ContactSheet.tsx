import { zodResolver } from '@hookform/resolvers/zod';
import { type EmergencyContact, emergencyContactSchema, type Rider } from '@pannier/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FieldError, FormField, Sheet, useToast } from '@/src/components/ui';
import { toFailure } from '@/src/store';

import { useProfileChange } from './useProfileChange';

interface ContactSheetProps {
  rider: Rider;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so a stray swipe loses nothing that was typed. */
export function ContactSheet({ rider, visible, onClose }: ContactSheetProps): ReactElement {
  const toast = useToast();
  const { save } = useProfileChange(rider);
  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(emergencyContactSchema),
    values: { name: rider.emergencyContactName ?? '', phone: rider.emergencyContactPhone ?? '' },
  });

  const store = async (emergencyContact: EmergencyContact | null): Promise<void> => {
    try {
      await save({ emergencyContact });
      onClose();
      toast(emergencyContact ? 'Emergency contact saved.' : 'Emergency contact removed.');
    } catch (error) {
      const { code, message } = toFailure(error);
      setError(code === 'bad_phone' ? 'phone' : 'root', { message });
    }
  };
  const submit = handleSubmit(store);

  return (
    <Sheet
      visible={visible}
      title="Emergency contact"
      onClose={onClose}
      footer={<Button label="Save contact" busy={formState.isSubmitting} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        hint="Support can see this number, to call it if you need help."
        keyboardType="phone-pad"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <FieldError message={formState.errors.root?.message} />
      {rider.emergencyContactPhone !== null && (
        <Button label="Remove contact" variant="dangerSoft" onPress={() => store(null)} />
      )}
    </Sheet>
  );
}
