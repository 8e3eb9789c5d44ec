import { unescape } from 'node:querystring';

export type Env = Readonly<Record<string, string | undefined>>;

export interface Endpoint {
  /** Without a closing slash. */
  url: string;
  key: string | null;
}

export interface SourceSettings {
  gateway: Endpoint;
  bank: Endpoint;
  /** The addresses are a stand-in's, so whatever comes from them is sample data. */
  sample: boolean;
}

/** The portal shows each key twice, raw and percent-encoded. Either is taken, and kept raw. */
function endpoint(url: string | undefined, defaultUrl: string, key: string | undefined): Endpoint {
  return { url: (url?.trim() || defaultUrl).replace(/\/+$/, ''), key: unescape(key?.trim() ?? '') || null };
}

export function sourceSettings(env: Env): SourceSettings {
  return {
    gateway: endpoint(env.KFAN_DATA_GO_KR_URL, 'https://apis.data.go.kr', env.KFAN_DATA_GO_KR_KEY),
    bank: endpoint(env.KFAN_EXIM_URL, 'https://oapi.koreaexim.go.kr', env.KFAN_EXIM_KEY),
    sample: env.KFAN_SAMPLE_DATA === '1',
  };
}
