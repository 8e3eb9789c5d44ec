import { z } from 'zod';
import type { Quota } from './budget';
import { createCaller, type CallerOptions } from './caller';
import { SourceFailure } from './failure';
import { readPage } from './gateway-reply';

export interface Operation<Row> {
  /** `agency/service/operation` */
  path: string;
  quota: Quota;
  pageSize: number;
  query: Record<string, string | number>;
  row: z.ZodType<Row>;
}

/** Every row of an operation on data.go.kr. It throws a `SourceFailure` rather than return only some of them. */
export type Gateway = <Row>(operation: Operation<Row>) => Promise<Row[]>;

/** A field that may come as a string or a number, and as `""`, null or not at all when it has no value. */
export const textField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());

/** `2026-11-23` as the services write it: `20261123`. */
export function compactDate(date: string): string {
  return date.replaceAll('-', '');
}

/** The date at the start of `20261123…`. */
export function dashedDate(digits: string): string {
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
}

export function createGateway(options: CallerOptions): Gateway {
  const caller = createCaller(options);

  return async <Row>({ path, quota, pageSize, query, row }: Operation<Row>): Promise<Row[]> => {
    let rows: Row[] = [];
    for (let pageNo = 1; ; pageNo++) {
      const url = caller.address(path, 'serviceKey', { ...query, numOfRows: pageSize, pageNo });
      const page = await caller.call(quota, async (send) => readPage(await send(url)));
      if (page.rows.length === 0 && (pageNo > 1 || page.totalCount > 0)) throw new SourceFailure('partial');

      const parsed = z.array(row).safeParse(page.rows);
      if (!parsed.success) throw new SourceFailure('garbled');
      rows = rows.concat(parsed.data);
      if (rows.length >= page.totalCount) return rows;
    }
  };
}
