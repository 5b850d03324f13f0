import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/plan/',
  plugins: [react()],
  build: { outDir: '../../dist/plan', emptyOutDir: true },
});
