// Serves the browser preview. NODE_ENV=production serves an optimised build without live reload.
import { context } from 'esbuild';

const port = Number(process.env.PORT ?? 5173);
const isProduction = process.env.NODE_ENV === 'production';

const buildContext = await context({
  entryPoints: ['dev/index.tsx', 'dev/index.html', 'dev/preview.css'],
  outdir: 'build/preview',
  write: false,
  bundle: true,
  minify: isProduction,
  sourcemap: true,
  jsx: 'automatic',
  tsconfigRaw: {},
  alias: { 'react-native': 'react-native-web' },
  // Libraries ship their browser implementations as `.web.*` files.
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  loader: { '.js': 'jsx', '.html': 'copy', '.png': 'dataurl', '.ttf': 'file' },
  define: {
    __DEV__: String(!isProduction),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(isProduction ? 'production' : 'development'),
  },
  logLevel: 'error',
});

if (!isProduction) {
  await buildContext.watch();
}
await buildContext.serve({ host: '127.0.0.1', port });
console.log(`Kotsulog preview: http://127.0.0.1:${port}`);
