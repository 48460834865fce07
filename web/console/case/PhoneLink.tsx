import type { ReactElement } from 'react';

interface PhoneLinkProps {
  name?: string | null;
  phone: string | null;
}

export function PhoneLink({ name, phone }: PhoneLinkProps): ReactElement {
  return (
    <>
      {name && <div>{name}</div>}
      {phone && <a href={`tel:${phone.replace(/[^\d+]/g, '')}`}>{phone}</a>}
    </>
  );
}
