import { addDays, type RateTable } from '@kfan/core';
import { z } from 'zod';
import type { Caller, Reply, Send } from './caller';
import { SourceFailure, type FailureReason } from './failure';
import { compactDate, textField } from './gateway';

/** There is no table on weekends and holidays or before about 11:00, and the lunar holidays are long. */
const DAYS_BACK = 10;
const MAX_REDIRECTS = 2;

const SUCCESS = 1;
const REASON_BY_RESULT: Record<number, FailureReason> = { 2: 'badRequest', 3: 'keyRefused', 4: 'quota' };

const rowsSchema = z.array(z.object({ result: z.number(), cur_unit: textField, deal_bas_r: textField })).nullable();

/** The bank's firewall may answer 302 with a cookie, and expect the same request again with it. */
async function sendPastFirewall(send: Send, url: URL): Promise<Reply> {
  let reply = await send(url);
  for (let redirects = 0; reply.status === 302 && redirects < MAX_REDIRECTS; redirects++) {
    const cookies = [reply.headers['set-cookie'] ?? []].flat().map((cookie) => cookie.split(';')[0]);
    reply = await send(url, { cookie: cookies.join('; ') });
  }
  return reply;
}

function readRows(text: string): z.infer<typeof rowsSchema> {
  try {
    return rowsSchema.parse(JSON.parse(text.trim() || 'null'));
  } catch {
    throw new SourceFailure('garbled');
  }
}

/** Won for one unit of each currency; nothing on a day without a table. */
function readRates({ status, text }: Reply): [string, number][] {
  if (status !== 200) throw new SourceFailure(status === 302 ? 'blocked' : 'serviceFault');
  return (readRows(text) ?? []).flatMap(({ result, cur_unit, deal_bas_r }): [string, number][] => {
    if (result !== SUCCESS) throw new SourceFailure(REASON_BY_RESULT[result] ?? 'serviceFault');
    const [, code, units = '1'] = /^([A-Z]{3})(?:\((\d+)\))?$/.exec(cur_unit) ?? [];
    const krw = Number((Number(deal_bas_r.replaceAll(',', '')) / Number(units)).toPrecision(10));
    return code && krw > 0 ? [[code === 'CNH' ? 'CNY' : code, krw]] : [];
  });
}

/** The Export-Import Bank's newest table. */
export async function fetchRates(bank: Caller, today: string): Promise<RateTable> {
  for (let back = 0; back <= DAYS_BACK; back++) {
    const date = addDays(today, -back);
    const query = { searchdate: compactDate(date), data: 'AP01' };
    const url = bank.address('site/program/financial/exchangeJSON', 'authkey', query);
    const rates = await bank.call({ name: 'rate', callsPerDay: 1000 }, async (send) =>
      readRates(await sendPastFirewall(send, url)),
    );
    if (rates.length > 0) return { date, krwPerUnit: Object.fromEntries(rates) };
  }
  throw new SourceFailure('empty');
}
