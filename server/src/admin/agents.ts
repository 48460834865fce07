import * as z from 'zod';

import { createAccount, type NewAccount } from '../auth';
import type { Sql } from '../database';
import { emailField, nameField } from './fields';
import { type Roster, SIGN_IN_STATE } from './roster';

export interface NewAgent {
  name: string;
  email: string;
}

export async function addAgent(tx: Sql, agent: NewAgent, password?: string): Promise<NewAccount> {
  const account = await createAccount(tx, 'agent', password);
  await tx.run('INSERT INTO agents (id, display_name, email) VALUES ($1, $2, $3)', [
    account.id,
    agent.name,
    agent.email,
  ]);
  return account;
}

const agentFields = z.object({
  name: nameField.describe('the name that riders see'),
  email: emailField.describe('e-mail address, to which sign-in codes go'),
});

export const agentRoster: Roster<NewAgent> = {
  role: 'agent',
  fields: agentFields,
  schema: async () => agentFields,
  add: addAgent,
  async update(tx, id, { name, email }) {
    await tx.run('UPDATE agents SET display_name = $2, email = $3 WHERE id = $1', [
      id,
      name,
      email,
    ]);
  },
  list: (sql) =>
    sql.rows(
      `SELECT id, display_name AS name, email, ${SIGN_IN_STATE} AS sign_in
         FROM agents JOIN accounts USING (id) ORDER BY display_name, id`,
    ),
};
