import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/plan/',
  plugins: [react()],
  // As a module, the import's worker can fetch each reader when it is needed.
  worker: { format: 'es' },
  build: { outDir: '../../dist/plan', emptyOutDir: true },
});
