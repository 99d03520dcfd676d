// Writes functions/package-lock.json, which a deploy installs from. npm keeps none for a workspace,
// so this has it cut the root lockfile down to the functions' own dependencies.

const { execFileSync } = require('node:child_process');
const { copyFileSync, mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { ROOT } = require('../backend/local');

const LOCK = 'package-lock.json';
const folder = mkdtempSync(path.join(tmpdir(), 'nkae-lock-'));

try {
  copyFileSync(path.join(ROOT, 'functions/package.json'), path.join(folder, 'package.json'));
  copyFileSync(path.join(ROOT, LOCK), path.join(folder, LOCK));
  const flags = ['--package-lock-only', '--omit-lockfile-registry-resolved', '--no-audit'];
  execFileSync('npm', ['install', ...flags, '--prefix', folder], { cwd: folder, stdio: 'inherit' });
  copyFileSync(path.join(folder, LOCK), path.join(ROOT, 'functions', LOCK));
} finally {
  rmSync(folder, { recursive: true });
}
