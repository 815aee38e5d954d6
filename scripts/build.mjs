// Builds dist/: `node scripts/build.mjs [server] [web]`, or both when none is named.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expoExport } from './expoExport.mjs';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const WEB_SOURCES =
  /^(app|assets|config|core|public|src)$|^(?!eslint|jest|playwright).+\.(css|js|json|ts)$/;
const WEB_STAMP = 'dist/web.stamp';

async function server() {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    write: false,
  });
  // Renamed into place, as another process may be starting from it.
  const partial = `dist/server.${process.pid}.partial`;
  fs.writeFileSync(partial, outputFiles[0].contents, { mode: 0o755 });
  fs.renameSync(partial, 'dist/server.js');
}

const filesIn = (path) =>
  fs.statSync(path).isDirectory()
    ? fs.readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];

/** Changes whenever the web export would. */
function webFingerprint() {
  const hash = createHash('sha256');
  const sources = fs.readdirSync('.').filter((name) => WEB_SOURCES.test(name));
  for (const file of sources.flatMap(filesIn).filter((path) => !path.includes('.test.'))) {
    hash.update(file).update(fs.readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([key]) => key.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings)).digest('hex');
}

function web() {
  const fingerprint = webFingerprint();
  const isBuilt = fs.existsSync('dist/web/index.html') && fs.existsSync(WEB_STAMP);
  if (isBuilt && fs.readFileSync(WEB_STAMP, 'utf8') === fingerprint) return;

  console.error('Building the web app. It takes about a minute.');
  fs.rmSync(WEB_STAMP, { force: true });
  expoExport(['web'], 'dist/web');
  fs.writeFileSync(WEB_STAMP, fingerprint);
}

/** npm runs `prepare` to pack or to install from git, which need a build, and after `npm ci` too. */
function isInstallInCheckout() {
  const isInside = !relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..');
  const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
  return process.env.npm_lifecycle_event === 'prepare' && isInside && !isPacking;
}

if (!isInstallInCheckout()) {
  process.chdir(ROOT);
  fs.mkdirSync('dist', { recursive: true });
  const builders = { server, web };
  const named = process.argv.slice(2);
  for (const part of named.length ? named : Object.keys(builders)) await builders[part]();
}
