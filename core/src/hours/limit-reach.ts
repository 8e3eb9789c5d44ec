import { closingOf } from './ranges';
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

/**
 * A limit holds in the block that it follows. It holds in every block if it names its days, and if it trails its
 * section, in the section's blocks that have none of its kind.
 */
function blocksLimitedBy({ limit, statement, after }: WrittenLimit, { blocks, sections, limits }: Layout): Block[] {
  if (!after) return blocks;
  if (limit.kind !== 'break' && limit.kind !== 'entry') {
    return statement.inBrackets ? [after] : blocks.filter((block) => block.facility === after.facility);
  }
  if (hasDays(statement)) return blocks.filter((block) => !statement.inBrackets || block.facility === after.facility);
  const lacksKind = (block: Block): boolean =>
    !limits.some((other) => other.after === block && other.limit.kind === limit.kind);
  if (limit.times.some((time) => time < 0)) return blocks.filter((block) => block === after || lacksKind(block));

  // A season's hours only move the opening and closing of the year's, and keep its breaks.
  const isSeasonOf = ({ facility, scope }: Block): boolean =>
    facility === after.facility && scope.season.length > 0 && scope.days.length === 0;
  if (limit.kind === 'break' && after.scope.season.length + after.scope.days.length === 0) {
    const seasons = blocks.slice(blocks.indexOf(after)).filter((block) => isSeasonOf(block) && lacksKind(block));
    if (seasons.length > 0) return [after, ...seasons];
  }

  const section = statement.inNote ? blocks : blocks.filter((block) => sections.get(block) === sections.get(after));
  if (after !== section.at(-1)) return [after];
  // A bracket is about its own hours, but a last entry also holds where the closing time is the same.
  if (statement.inBrackets && !statement.inNote) {
    const closesAlike = (block: Block): boolean => limit.kind === 'entry' && closingOf(block) === closingOf(after);
    return section.filter((block) => block === after || (lacksKind(block) && closesAlike(block)));
  }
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
