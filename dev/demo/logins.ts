export const DEMO_PASSWORD = 'pannier-demo';

// Phone numbers in the demo come from a French range that is kept for fiction.
export const DEMO_RIDER = {
  name: 'Sam Okafor',
  phone: '+33639980100',
  email: 'sam@pannier.test',
};

export const DEMO_AGENT = { name: 'Alex Moreau', email: 'alex@pannier.test' };
