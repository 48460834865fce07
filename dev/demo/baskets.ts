import { randomInt } from 'node:crypto';

import type { OrderItem } from '@pannier/domain';

const DRY_GOODS = [
  'Sourdough loaf',
  'Basmati rice, 1 kg',
  'Penne, 500 g',
  'Chopped tomatoes',
  'Olive oil, 750 ml',
  'Ground coffee, 250 g',
  'Bananas',
  'Red onions, 1 kg',
  'Dark chocolate',
  'Washing-up liquid',
];

const CHILLED_GOODS = ['Whole milk, 1 l', 'Greek yoghurt', 'Salmon fillets', 'Vanilla ice cream'];

export function anyOf<T>(choices: readonly T[]): T {
  return choices[randomInt(choices.length)] as T;
}

export function fillBasket(chilled: boolean): OrderItem[] {
  const names = new Set(Array.from({ length: randomInt(3, 7) }, () => anyOf(DRY_GOODS)));
  if (chilled) names.add(anyOf(CHILLED_GOODS)).add(anyOf(CHILLED_GOODS));
  return Array.from(names, (name) => ({
    name,
    qty: anyOf([1, 1, 1, 2, 2, 3]),
    perishable: CHILLED_GOODS.includes(name),
  }));
}
