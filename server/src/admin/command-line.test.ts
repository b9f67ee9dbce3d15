import { expect, test } from 'vitest';
import { readCommand } from './command-line';

const read = (line) => readCommand(line.split(' ').filter(Boolean));

test.each([
  ['', { name: 'serve' }],
  ['serve', { name: 'serve' }],
  ['demo', { name: 'demo', lan: false }],
  ['demo --lan', { name: 'demo', lan: true }],
  ['backup monday.gz', { name: 'backup', file: 'monday.gz' }],
  ['restore -- -odd', { name: 'restore', file: '-odd' }],
  ['backup --help', { name: 'help' }],
  ['-v', { name: 'version' }],
])('reads "%s"', (line, command) => expect(read(line)).toEqual(command));

test.each([
  ['start', 'Unknown command "start"'],
  ['--port 80', 'Unknown option "--port"'],
  ['--constructor', 'Unknown option'],
  ['--lan', 'goes with "demo" only'],
  ['demo --lan=false', 'takes no value'],
  ['demo lan', 'takes no "lan"'],
  ['backup', 'takes one file name'],
  ['restore a b', 'takes one file name'],
])('refuses "%s"', (line, reason) => expect(() => read(line)).toThrow(reason));
