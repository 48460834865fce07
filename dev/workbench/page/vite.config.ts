import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { designTokens } from '../../../web/plugins/designTokens.ts';

export default defineConfig({ base: './', plugins: [react(), designTokens()] });
