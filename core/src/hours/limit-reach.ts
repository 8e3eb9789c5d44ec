import { minutesOf } from './ranges';
import type { Block, Limit } from './schedule';
import { hasDays, type Heading, type Statement } from './statements';

/** A limit, and where it was written. */
export interface WrittenLimit {
  limit: Limit;
  statement: Statement;
  after: Block | undefined;
}

export interface Layout {
  blocks: Block[];
  /** The innermost section that holds each block. */
  sections: Map<Block, Heading | undefined>;
  limits: WrittenLimit[];
}

const closingOf = (block: Block): number => Math.max(...block.ranges.map((range) => minutesOf(range)[1]));

/**
 * A limit holds in the block that it follows. It holds in every block if it names its days, and if it trails its
 * section, in the section's blocks that have none of its kind.
 */
function blocksLimitedBy({ limit, statement, after }: WrittenLimit, { blocks, sections, limits }: Layout): Block[] {
  if (!after) return blocks;
  if (limit.kind === 'closing' || limit.kind === 'extension') {
    return statement.inBrackets ? [after] : blocks.filter((block) => block.facility === after.facility);
  }
  if (hasDays(statement)) return blocks;
  const lacksKind = (block: Block): boolean =>
    !limits.some((other) => other.after === block && other.limit.kind === limit.kind);
  if (limit.times.some((time) => time < 0)) return blocks.filter((block) => block === after || lacksKind(block));

  const section = statement.inNote ? blocks : blocks.filter((block) => sections.get(block) === sections.get(after));
  if (after !== section.at(-1) || (statement.inBrackets && !statement.inNote)) return [after];
  // The last order of a short Sunday is not that of the days that go on for hours more.
  const fits = (block: Block): boolean =>
    limit.kind === 'break' ||
    statement.inNote ||
    block.facility !== after.facility ||
    closingOf(block) <= closingOf(after) + 120;
  return section.filter((block) => block === after || (lacksKind(block) && fits(block)));
}

export function attachLimits(layout: Layout): void {
  for (const written of layout.limits) {
    for (const block of blocksLimitedBy(written, layout)) block.limits.push(written.limit);
  }
}
