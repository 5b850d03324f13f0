// Stands between the launcher and mongod. The IPC channel closes however the launcher ends, so mongod is never orphaned.
import { spawn } from 'node:child_process';

const [binary = '', ...args] = process.argv.slice(2);
const mongod = spawn(binary, args, { stdio: 'ignore', windowsHide: true });

const stop = (): boolean => mongod.kill('SIGTERM');
process.on('disconnect', stop);
process.on('SIGTERM', stop);
mongod.on('error', () => process.exit(127));
mongod.on('exit', (code) => process.exit(code ?? 1));
if (!process.connected) stop();
