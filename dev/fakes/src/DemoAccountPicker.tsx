import { getErrorBody, signIn } from '@chalkline/api-client';
import { Avatar, ListGroup, ListRow, SectionLabel, useToast } from '@chalkline/ui';
import type { ReactNode } from 'react';

import demoAccounts from '../../demo-accounts.json';

const { password, demoSchool, emptySchool } = demoAccounts;

/** Signs in to a seeded account with one tap. */
export function DemoAccountPicker(): ReactNode {
  const showToast = useToast();

  function signInAccount(schoolCode: string, username: string): void {
    signIn({ schoolCode, username, password }).catch((error: unknown) =>
      showToast(getErrorBody(error).message),
    );
  }

  return (
    <>
      <SectionLabel label="Demo accounts" />
      <ListGroup>
        {[demoSchool, emptySchool].flatMap(({ code, name, accounts }) =>
          accounts.map(({ username, displayName, roles }) => (
            <ListRow
              key={username}
              title={displayName}
              detail={`${name} · ${roles.join(', ')}`}
              leading={<Avatar name={displayName} />}
              onPress={() => signInAccount(code, username)}
            />
          )),
        )}
      </ListGroup>
    </>
  );
}
