import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { Task } from './types';

// Hermes stores a string that has one non-ASCII character as UTF-16, which would double the
// Finnish and Swedish text in the bundle. Deflated base64 is ASCII, and is decoded per task.

export function encodeTask(task: Task): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(task)), { level: 9 }), true));
}

export function decodeTask(encodedTask: string): Task {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(encodedTask), true)))) as Task;
}
