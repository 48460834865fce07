import { join } from 'node:path';

import { type Plugin, runnerImport } from 'vite';

import type * as DesignSystem from '../../src/design-system/index.ts';

const TOKENS_FILE = join(import.meta.dirname, '../../src/design-system/index.ts');
const MODULE_ID = 'virtual:tokens.css';
const PIXELS_PER_REM = 16;

function family<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  toCss: (token: Token) => string,
): string {
  return Object.entries(tokens)
    .map(([name, token]) => `${prefix}${name}: ${toCss(token)};`)
    .join('\n');
}

async function tokenStylesheet(): Promise<string> {
  const { module } = await runnerImport<typeof DesignSystem>(TOKENS_FILE);
  const { colorVariables, corners, GUTTER, motion, palettes, sizes, typeScale } = module;
  const px = (points: number): string => `${points}px`;
  // Text is sized in rem, so that it follows the browser's setting.
  const rem = (points: number): string => `${points / PIXELS_PER_REM}rem`;
  const font = ({ weight, size, lineHeight }: (typeof typeScale)[keyof typeof typeScale]): string =>
    `${weight} ${rem(size)}/${rem(lineHeight)} system-ui, sans-serif`;
  return `
    :root {
      --gutter: ${px(GUTTER)};
      --color-brand: ${palettes.light.accent};
      ${family('', colorVariables('light'), String)}
      ${family('--font-', typeScale, font)}
      ${family('--radius-', corners, px)}
      ${family('--size-', sizes, px)}
      ${family('--motion-', motion, (ms) => `${ms}ms`)}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${family('', colorVariables('dark'), String)} }
    }`;
}

/** Serves the app's design tokens as CSS variables. */
export function designTokens(): Plugin {
  return {
    name: 'design-tokens',
    resolveId: (id) => (id === MODULE_ID ? `\0${MODULE_ID}` : undefined),
    load: (id) => (id === `\0${MODULE_ID}` ? tokenStylesheet() : undefined),
  };
}
