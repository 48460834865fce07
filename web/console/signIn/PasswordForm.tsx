import { type Challenge, loginSchema, type Operator, setPasswordSchema } from '@pannier/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type FormEvent, type ReactElement, useState } from 'react';

import { Button, request } from '../../shared';
import { Field, type FieldErrors, fieldErrors, Problem, submittedFields } from '../parts';

interface PasswordFormProps {
  onChallenge: (challenge: Challenge) => void;
}

/** The first factor: a password, or the operator's code with a new password. */
export function PasswordForm({ onChallenge }: PasswordFormProps): ReactElement {
  const [settingPassword, setSettingPassword] = useState(false);
  const [errors, setErrors] = useState<FieldErrors>({});
  const { data: operator } = useQuery({
    queryKey: ['operator'],
    queryFn: () => request<Operator>('/operator'),
  });
  const start = useMutation({
    mutationFn: (body: object) =>
      request<Challenge>(settingPassword ? '/auth/password' : '/auth/login', { body }),
    onSuccess: (challenge) => onChallenge(challenge),
  });

  function submit(event: FormEvent<HTMLFormElement>): void {
    const schema = settingPassword ? setPasswordSchema : loginSchema;
    const { data, error } = schema.safeParse({ ...submittedFields(event), role: 'agent' });
    setErrors(fieldErrors(error));
    if (data) start.mutate(data);
  }

  function switchForm(): void {
    setSettingPassword(!settingPassword);
    setErrors({});
    start.reset();
  }

  return (
    <form noValidate className="stack" onSubmit={submit}>
      <h1>{settingPassword ? 'Set a password' : 'Support console'}</h1>
      <p className="quiet">
        {settingPassword
          ? `Ask ${operator?.accountHelp ?? 'whoever set up your account'} for a password code.`
          : 'Sign in to answer riders and hear their emergencies.'}
      </p>
      <Field
        label="E-mail"
        name="identifier"
        type="email"
        autoComplete="username"
        autoFocus
        error={errors.identifier && 'Enter your e-mail address.'}
      />
      {settingPassword && (
        <Field
          label="Password code"
          name="passwordCode"
          autoComplete="off"
          error={errors.passwordCode}
        />
      )}
      <Field
        label={settingPassword ? 'New password' : 'Password'}
        name="password"
        type="password"
        autoComplete={settingPassword ? 'new-password' : 'current-password'}
        error={errors.password}
      />
      <Problem error={start.error} />
      <Button type="submit" busy={start.isPending}>
        Continue
      </Button>
      <Button variant="plain" onClick={switchForm}>
        {settingPassword ? 'I know my password' : 'First time, or forgot your password?'}
      </Button>
    </form>
  );
}
