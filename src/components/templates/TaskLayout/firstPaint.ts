import { startTransition, useEffect, useState } from 'react';

/** About one phone screen of reading text. */
const SCREEN_CHARACTER_COUNT = 700;
const FIGURE_CHARACTER_COUNT = 400;
const BLOCK_GAP_CHARACTER_COUNT = 40;

/** The number of leading `blocks` that fill a screen. */
export function countFirstScreenBlocks(blocks: string[]): number {
  let characterCount = 0;
  let blockCount = 0;
  for (const block of blocks) {
    if (characterCount >= SCREEN_CHARACTER_COUNT) {
      break;
    }
    characterCount +=
      (block.startsWith('![') ? FIGURE_CHARACTER_COUNT : block.length) + BLOCK_GAP_CHARACTER_COUNT;
    blockCount += 1;
  }
  return blockCount;
}

/**
 * False for the first frame. The caller renders one screen of content first, so a tap takes the
 * same time on any task, and the rest follows in a render that touches can interrupt.
 */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
