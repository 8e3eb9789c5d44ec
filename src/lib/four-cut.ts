import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CAPTION = 40;

/** Each frame's colour, and the ink of its caption. They are part of the image, so they ignore the theme. */
export const FRAMES = {
  pink: { ground: '#FFC2D4', ink: '#5C0F2B' },
  black: { ground: '#17171C', ink: '#FFFFFF' },
  white: { ground: '#FFFFFF', ink: '#17171C' },
  purple: { ground: '#5B3FB5', ink: '#FFFFFF' },
  blue: { ground: '#BFE0FF', ink: '#12355E' },
  green: { ground: '#C4EBD3', ink: '#14452F' },
};
export type Frame = keyof typeof FRAMES;

/** Each slot holds the address of a temporary copy of its photo. */
export type Slots = (string | undefined)[];
export type FourCut = { slots: Slots; frame: Frame; caption: string };

export const EMPTY_FOUR_CUT: FourCut = { slots: Array(4).fill(undefined), frame: 'pink', caption: '' };

export function emptySlots(slots: Slots): number[] {
  return slots.flatMap((uri, index) => (uri ? [] : index));
}

/** The slots that a tap can fill: the tapped one, and after an empty one the other empty ones too. */
export function slotsToFill(slots: Slots, tapped: number): number[] {
  return slots[tapped] ? [tapped] : [tapped, ...emptySlots(slots).filter((index) => index !== tapped)];
}

export function fillSlots(slots: Slots, targets: number[], uris: string[]): Slots {
  return slots.map((uri, index) => uris[targets.indexOf(index)] ?? uri);
}

/** A caption as it is printed: on one line, with no stray spaces. */
export function tidyCaption(typed: string): string {
  return typed.normalize().replace(/\s+/g, ' ').trim();
}

/** Its length as a person counts it: a Hangul syllable, a Thai letter with its marks or a joined emoji is one. */
export function captionLength(typed: string): number {
  return countGraphemes(tidyCaption(typed));
}

export function isComplete({ slots, caption }: FourCut): boolean {
  return emptySlots(slots).length === 0 && captionLength(caption) <= MAX_CAPTION;
}
