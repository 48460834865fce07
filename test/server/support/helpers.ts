import { randomUUID } from 'node:crypto';

export async function askSupport(rider, fields = {}) {
  const asked = { category: 'app_problem', text: 'The map is blank', ...fields };
  return (await rider.post('/tickets', asked)).body;
}

export const say = (writer, ticket, text: string, clientId = randomUUID()) =>
  writer.post(`/tickets/${ticket.id}/messages`, { clientId, text });

export const act = (agent, ticket, action, headers?) =>
  agent.post(`/agent/tickets/${ticket.id}/actions`, action, headers);

export const caseOf = async (agent, ticket) =>
  (await agent.get(`/agent/tickets/${ticket.id}`)).body;

export const ticketsOf = async (rider) => (await rider.get('/tickets')).body.tickets;

export async function textsOf(reader, ticket) {
  const { messages } = (await reader.get(`/tickets/${ticket.id}/messages`)).body;
  return messages.map((message) => message.text);
}
