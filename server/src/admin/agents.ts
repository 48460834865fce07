import { createAccount, type NewAccount } from '../auth';
import type { Sql } from '../database';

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
