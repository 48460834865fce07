import { agentActionSchema, type CaseFile, formatMoney, readTypedAmount } from '@pannier/domain';
import { type FormEvent, type ReactElement, useState } from 'react';

import { Button, Dialog } from '../../shared';
import { useAgentAction } from '../data/useAgentAction';
import { Field, type FieldErrors, fieldErrors, Problem, Segments, submittedFields } from '../parts';
import { REMEDIES, type Remedy } from './remedies';

const DIRECTIONS = ['Add', 'Take back'] as const;

interface RemedyDialogProps {
  remedy: Remedy;
  caseFile: CaseFile;
  onClose: () => void;
}

export function RemedyDialog({ remedy, caseFile, onClose }: RemedyDialogProps): ReactElement {
  const { kind, order } = remedy;
  const { label, effect } = REMEDIES[kind];
  const { displayName, zone } = caseFile.rider;
  const action = useAgentAction(caseFile.ticket.id);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('Add');
  const [typedAmount, setTypedAmount] = useState('');
  const { amount = 0, problem } = readTypedAmount(typedAmount, zone.currency);

  function submit(event: FormEvent<HTMLFormElement>): void {
    const { data, error } = agentActionSchema.safeParse({
      ...submittedFields(event),
      kind,
      orderId: order?.id,
      amount: direction === 'Add' ? amount : -amount,
    });
    setErrors({ ...fieldErrors(error), ...(problem && { amount: problem }) });
    if (data) action.mutate(data, { onSuccess: onClose });
  }

  return (
    <Dialog title={label} onClose={onClose}>
      <form noValidate autoComplete="off" className="stack" onSubmit={submit}>
        <strong>
          {displayName}
          {order && ` · ${order.storeName}, order ${order.platformRef}`}
        </strong>
        <p className="quiet">{effect}</p>
        {kind === 'adjust_pay' && (
          <>
            <Segments
              label="Direction"
              options={DIRECTIONS.map((value) => ({ value, label: value }))}
              value={direction}
              onChange={setDirection}
            />
            <Field
              label={`Amount in ${zone.currency}`}
              inputMode="decimal"
              value={typedAmount}
              onChange={({ target }) => setTypedAmount(target.value)}
              error={errors.amount}
            />
          </>
        )}
        {kind === 'finish_order' && (
          <Field label="Customer's PIN" name="pin" inputMode="numeric" error={errors.pin} />
        )}
        <Field label="Reason" name="reason" hint="Kept in the audit trail." error={errors.reason} />
        <Problem error={action.error} />
        <Button
          type="submit"
          variant={kind === 'cancel_order' ? 'danger' : 'primary'}
          busy={action.isPending}
        >
          {amount ? `${direction} ${formatMoney(amount, zone.currency)}` : label}
        </Button>
        <Button variant="secondary" onClick={onClose}>
          Go back
        </Button>
      </form>
    </Dialog>
  );
}
