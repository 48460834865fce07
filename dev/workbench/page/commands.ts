import type { Commands } from '../commands';

export async function send<Name extends keyof Commands>(
  name: Name,
  input: Parameters<Commands[Name]>[1],
): Promise<Awaited<ReturnType<Commands[Name]>>> {
  const reply = await fetch(`commands/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (!reply.ok) throw new Error(await reply.text());
  return (await reply.json()).result;
}
