import type { ComponentProps, ReactElement } from 'react';
import { Avatar } from './Avatar';
import { EmailText } from './EmailText';
import { ListRow } from './ui/ListRow';

interface PersonRowProps extends Partial<ComponentProps<typeof ListRow>> {
  person: { email: string; fullName?: string | null; photoKey?: string | null };
}

/** A user or an invitee. Without a name, the address is the title. */
export function PersonRow({
  person: { email, fullName, photoKey },
  children,
  ...rowProps
}: PersonRowProps): ReactElement {
  const title = fullName ?? email;
  return (
    <ListRow
      title={title}
      leading={<Avatar person={{ fullName: title, photoKey }} />}
      {...rowProps}
    >
      {fullName ? <EmailText email={email} /> : null}
      {children}
    </ListRow>
  );
}
