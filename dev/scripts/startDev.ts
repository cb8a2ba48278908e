import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

const hasServerPackages = existsSync('server/node_modules');
const serverStatus = hasServerPackages
  ? `http://localhost:${process.env.PORT ?? 3000}`
  : 'not started; install its packages with `npm ci --prefix server`';

console.log(`
Browser preview   http://localhost:8082 (with demo data: http://localhost:8082/?seed=demo)
Metro for phones  http://localhost:8081
Server            ${serverStatus}
`);

const { result } = concurrently([
  // Expo prints its QR code only on a TTY, which raw mode passes through.
  { name: 'phone', command: 'expo start --port 8081', raw: true },
  { name: 'preview', command: 'expo start --port 8082', cwd: 'dev' },
  ...(hasServerPackages ? [{ name: 'server', command: 'npm run dev --prefix server' }] : []),
]);
result.catch(() => {
  process.exitCode = 1;
});
